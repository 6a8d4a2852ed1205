import { readFileSync } from 'node:fs';

export function readFixture(relativePath: string) {
  return readFileSync(`test/fixtures/${relativePath}`, 'utf8');
}
