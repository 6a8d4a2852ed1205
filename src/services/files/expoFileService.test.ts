import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoFileService } from './expoFileService';

jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

function createCacheFile(directoryName, text) {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

test('shares a file that contains the text', async () => {
  await expoFileService.shareText({ baseName: 'export', extension: 'csv', text: 'åäö' });
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, await new File(uri).text(), mimeType]).toEqual([
    'export.csv',
    'åäö',
    'text/csv',
  ]);
});

test('shares the printed PDF under the given name', async () => {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile('Print', '%PDF').uri });
  await expoFileService.sharePdf({ baseName: 'report', html: '<p>' });
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['report.pdf', '%PDF']);
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFileService.pickFile()).toBeNull();
});

test.each(['Exports', 'Print', 'DocumentPicker'])(
  'deletes the files in %s',
  async (directoryName) => {
    const file = createCacheFile(directoryName, 'text');
    expect(file.exists).toBe(true);
    await expoFileService.deleteTemporaryFiles();
    expect(file.exists).toBe(false);
  },
);
