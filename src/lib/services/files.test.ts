import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

const mockTextByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').at(-1);
      this.size = mockTextByUri.get(this.uri)?.length;
      this.exists = this.listUris().length > 0;
    }
    listUris = () => [...mockTextByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    create = () => undefined;
    delete = () => this.listUris().forEach((uri) => mockTextByUri.delete(uri));
    write = (text) => mockTextByUri.set(this.uri, text);
    text = async () => mockTextByUri.get(this.uri);
    async copy(destination) {
      if (mockTextByUri.has(destination.uri)) throw new Error('destination exists');
      destination.write(await this.text());
    }
    async move(destination) {
      await this.copy(destination);
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => mockTextByUri.clear());

it('shares text from a file in the export directory', async () => {
  await deviceFiles.shareTextFile({ fileName: 'a.csv', mimeType: 'text/csv', text: 'x,y' });

  expect(shareAsync).toHaveBeenLastCalledWith('cache/exports/a.csv', { mimeType: 'text/csv' });
  expect(mockTextByUri.get('cache/exports/a.csv')).toBe('x,y');
});

it('replaces an earlier PDF of the same name', async () => {
  mockTextByUri.set('cache/exports/a.pdf', 'old').set('cache/Print/1.pdf', 'new');
  printToFileAsync.mockResolvedValue({ uri: 'cache/Print/1.pdf' });

  await deviceFiles.sharePdf({ fileName: 'a.pdf', html: '<p>new</p>' });

  expect([...mockTextByUri]).toEqual([['cache/exports/a.pdf', 'new']]);
});

it('shares a copy of an existing file and keeps the original', async () => {
  mockTextByUri.set('documents/nestkeep.db', 'rows');

  await deviceFiles.shareExistingFile('documents/nestkeep.db');

  expect(shareAsync).toHaveBeenLastCalledWith('cache/exports/nestkeep.db');
  expect(mockTextByUri.get('documents/nestkeep.db')).toBe('rows');
});

it('reports the size and text of a picked file', async () => {
  mockTextByUri.set('cache/DocumentPicker/1.json', '{}');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'cache/DocumentPicker/1.json' }] });

  const file = await deviceFiles.pickFile();

  expect([file.byteCount, await file.readText()]).toEqual([2, '{}']);
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

it('deletes exported and picked files, and nothing else', async () => {
  for (const uri of ['cache/exports/a', 'cache/DocumentPicker/b', 'cache/fonts/c']) {
    mockTextByUri.set(uri, '');
  }

  await deviceFiles.deleteExportedFiles();

  expect([...mockTextByUri.keys()]).toEqual(['cache/fonts/c']);
});
