import type { Files, TextFile } from '@/lib/services/files';

async function downloadTextFile({ fileName, mimeType, text }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads in place of the share sheet. A PDF is downloaded as the HTML that it is printed from. */
export const browserFiles: Files = {
  shareMessage: (text) =>
    downloadTextFile({ fileName: 'message.txt', mimeType: 'text/plain', text }),
  shareTextFile: downloadTextFile,
  sharePdf: ({ fileName, html }) =>
    downloadTextFile({ fileName: `${fileName}.html`, mimeType: 'text/html', text: html }),
  shareExistingFile: (uri) => Promise.reject(new Error(`a browser cannot read ${uri}`)),
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
  deleteExportedFiles: () => Promise.resolve(),
};
