import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/services/files/FileService';

function downloadText(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download replaces the share sheet. The report is downloaded as HTML for the browser to print. */
export const browserFileService: FileService = {
  shareText: async ({ baseName, extension, text }) =>
    downloadText(`${baseName}.${extension}`, text),
  sharePdf: async ({ baseName, html }) => downloadText(`${baseName}.html`, html),

  async pickFile() {
    const { output } = await getDocumentAsync({ base64: false });
    const file = output?.item(0);
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => undefined,
    };
  },

  deleteTemporaryFiles: async () => undefined,
};
