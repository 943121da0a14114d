import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into the first, and expo-print writes to the second.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'Print'];
// In points. iOS ignores the CSS @page margins that Android applies.
const IOS_PAGE_MARGINS = { top: 44, right: 44, bottom: 44, left: 44 };

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** The system share sheet and document picker. */
export interface Files {
  shareMessage(message: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareExistingFile(uri: string): Promise<void>;
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of every shared or picked file. */
  deleteExportedFiles(): Promise<void>;
}

/** Returns a path in the export directory at which no file exists. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export const deviceFiles: Files = {
  async shareMessage(message) {
    await Share.share({ message });
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  async shareExistingFile(uri) {
    const source = new File(uri);
    const file = prepareExportFile(source.name);
    await source.copy(file);
    await shareAsync(file.uri);
  },
  async pickFile() {
    const { assets } = await getDocumentAsync();
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  async deleteExportedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
