import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sum } from 'simple-statistics';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_SIZE_BYTES = 8_000_000;

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// --source-maps moves Hermes debug information out of the bytecode, as an Android release build does.
runExpo(`export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`);

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.includes('/src/AppRoot.tsx'),
    'Source map paths are not relative to the project',
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
    [],
  );

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const sizeBytes = sum(
    [...filePaths].map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size),
  );
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode and assets`);
  assert.ok(sizeBytes <= MAX_SIZE_BYTES, `sizeBytes ${sizeBytes} exceeds ${MAX_SIZE_BYTES}`);
}
