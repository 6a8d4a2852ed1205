import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from './FileService';

const EXPORT_DIRECTORY = 'Exports';
/** Subdirectories of the cache. expo-print and expo-document-picker create the last two. */
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'Print', 'DocumentPicker'];

const SHARE_OPTIONS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** In points. `margins` applies on iOS; Android takes them from the `@page` rule of the HTML. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

function createExportFile(fileName: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

// A shared file stays until deleteTemporaryFiles, because the receiving app may still be reading it.
export const expoFileService: FileService = {
  async shareText({ baseName, extension, text }) {
    const file = createExportFile(`${baseName}.${extension}`);
    file.write(text);
    await shareAsync(file.uri, SHARE_OPTIONS[extension]);
  },

  async sharePdf({ baseName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = createExportFile(`${baseName}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, SHARE_OPTIONS.pdf);
  },

  async pickFile() {
    // iOS always hands the app a copy; a second copy would leave the first one undeletable.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => file.delete(),
    };
  },

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
