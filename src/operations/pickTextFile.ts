import { ValidationError } from '@/domain/errors';
import { MAX_FILE_SIZE_BYTES } from '@/domain/limits';
import type { Services } from '@/services/Services';

type TextFile = { name: string; text: string };

/** Resolves to null when the user cancels. */
export async function pickTextFile({ files }: Services): Promise<TextFile | null> {
  const file = await files.pickFile();
  if (!file) return null;
  try {
    assertFileSize(file.sizeBytes);
    return { name: file.name, text: decodeUtf8(await file.readBytes()) };
  } finally {
    file.deleteCopy();
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ValidationError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`,
    );
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ValidationError('fileNotUtf8', 'File is not valid UTF-8', { cause });
  }
}
