import { readFixture } from '@test/readFixture';

import { parseBackup } from './backupFile';

const BACKUP_TEXT = readFixture('backup-v1.json');

test('reads every record of a version 1 file unchanged', () => {
  expect(parseBackup(BACKUP_TEXT).tables).toEqual(JSON.parse(BACKUP_TEXT).tables);
});

test.each([
  ['an empty file', ' \n', 'emptyFile'],
  ['a CSV file', 'Date,Type', 'foreignBackup'],
  ['JSON from another app', '{"version":1,"entries":[]}', 'foreignBackup'],
  ['a JSON null', 'null', 'foreignBackup'],
  ['a truncated file', BACKUP_TEXT.slice(0, 500), 'damagedBackup'],
  ['a newer version', BACKUP_TEXT.replace('"version":1', '"version":2'), 'newerBackup'],
  ['a type of 8', BACKUP_TEXT.replace('"bristolType":6', '"bristolType":8'), 'damagedBackup'],
  ['an impossible date', BACKUP_TEXT.replace('"2026-12-02"', '"2026-02-30"'), 'damagedBackup'],
  ['a duplicate id', BACKUP_TEXT.replace('entry-2', 'entry-1'), 'damagedBackup'],
  ['a dangling reference', BACKUP_TEXT.replace('"id":"input-1"', '"id":"other"'), 'damagedBackup'],
])('rejects %s', (_description, text, code) => {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code }));
});
