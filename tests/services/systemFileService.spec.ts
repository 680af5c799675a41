import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { systemFileService } from '~/services/files/systemFileService';

const mockTextByUri = new Map<string, string>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    listUris() {
      return [...mockTextByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.listUris()) mockTextByUri.delete(uri);
    }
  }
  class MockFile extends Entry {
    static pickFileAsync = jest.fn();
    get size() {
      return mockTextByUri.get(this.uri).length;
    }
    async text() {
      return mockTextByUri.get(this.uri);
    }
    write(text: string) {
      mockTextByUri.set(this.uri, text);
    }
    async move(destination: MockFile) {
      destination.write(await this.text());
      this.delete();
    }
  }
  return { Directory: Entry, File: MockFile, Paths: { cache: 'file:///cache' } };
});

const PAGE = { width: 595, height: 842, margin: 42 };

beforeEach(() => {
  mockTextByUri.clear();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockTextByUri.set('file:///cache/Print/uuid.pdf', '%PDF');
    return { uri: 'file:///cache/Print/uuid.pdf', numberOfPages: 1 };
  });
});

function pickExistingFile(text: string) {
  mockTextByUri.set('picked://backup.json', text);
  const result = new File('picked://backup.json');
  jest.mocked(File.pickFileAsync).mockResolvedValue({ canceled: false, result });
  return systemFileService.pickFile();
}

it('writes text to the named file', async () => {
  const uri = await systemFileService.writeTextFile('diary.csv', 'a,b');

  expect([uri, mockTextByUri.get(uri)]).toEqual(['file:///cache/exports/diary.csv', 'a,b']);
});

it('renames the printed PDF', async () => {
  await systemFileService.writePdfFile('report.pdf', '', PAGE);

  expect([...mockTextByUri]).toEqual([['file:///cache/exports/report.pdf', '%PDF']]);
});

it('sets the margins by option, and also by CSS on Android', async () => {
  await systemFileService.writePdfFile('report.pdf', '<p></p>', PAGE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: Platform.OS === 'ios' ? '<p></p>' : '<p></p><style>@page { margin: 42pt }</style>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
  });
});

it('shares a file with its MIME type', async () => {
  await systemFileService.shareFile('file:///diary.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///diary.csv', { mimeType: 'text/csv' });
});

it('returns null when picking is cancelled', async () => {
  jest.mocked(File.pickFileAsync).mockResolvedValue({ canceled: true, result: null });

  expect(await systemFileService.pickFile()).toBeNull();
});

it('returns the size and text of a picked file', async () => {
  const file = await pickExistingFile('{}');

  expect([file.sizeBytes, await file.readText()]).toEqual([2, '{}']);
});

it('deletes the temporary copy on iOS, and never the original on Android', async () => {
  await (await pickExistingFile('{}')).readText();

  expect(mockTextByUri.has('picked://backup.json')).toBe(Platform.OS === 'android');
});

it('deletes exported and partly printed files only', () => {
  for (const path of ['exports/diary.csv', 'Print/uuid.pdf', 'fonts/inter.ttf']) {
    mockTextByUri.set(`file:///cache/${path}`, '');
  }

  systemFileService.deleteExportedFiles();

  expect([...mockTextByUri.keys()]).toEqual(['file:///cache/fonts/inter.ttf']);
});

it('accepts a cache without exported files', () => {
  expect(() => systemFileService.deleteExportedFiles()).not.toThrow();
});
