import { buildPickedFile } from '@test/services';

import { pickTextFile } from './pickTextFile';

function pickFile(file) {
  return pickTextFile({ files: { pickFile: async () => file } });
}

test('decodes UTF-8 without its byte order mark', async () => {
  expect((await pickFile(buildPickedFile('\uFEFFåäö'))).text).toBe('åäö');
});

test('refuses a file over 150 MB without reading it', async () => {
  const file = { ...buildPickedFile(''), sizeBytes: 150_000_001 };
  await expect(pickFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses Latin-1 text and still deletes the copy', async () => {
  const file = buildPickedFile(Buffer.from('åäö', 'latin1'));
  await expect(pickFile(file)).rejects.toMatchObject({ code: 'fileNotUtf8' });
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});
