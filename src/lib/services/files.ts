import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';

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
  deleteExportedFiles(): Promise<void>;
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

/** Returns a path in the export directory at which no file exists. */
function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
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
    const { uri } = await printToFileAsync({ html });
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
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
