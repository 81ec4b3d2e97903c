import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

import { AppError } from '../domain/errors';
import { PAGE_MARGIN_PT, PAGE_SIZE_PT } from '../domain/reports/page';

const PRINT_OPTIONS = {
  ...PAGE_SIZE_PT,
  // iOS only. Android takes its margins from the document's @page rule.
  margins: {
    top: PAGE_MARGIN_PT,
    right: PAGE_MARGIN_PT,
    bottom: PAGE_MARGIN_PT,
    left: PAGE_MARGIN_PT,
  },
  // Android's WebView would otherwise scale text by the system's font size.
  textZoom: 100,
};

/**
 * Returns the emptied directory for exports. It is in the cache, which Android's share provider
 * serves and account deletion clears. The receiving app can read a file after the share sheet has
 * closed, so only the next export deletes it.
 */
function resetExportDirectory() {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function createExportFile(fileName, writeContent) {
  try {
    const file = new File(resetExportDirectory(), fileName);
    await writeContent(file);
    return file;
  } catch (cause) {
    throw new AppError('export_failed', 'Cannot write the export file', { cause });
  }
}

async function openShareSheet(file, type) {
  try {
    await Share.open({ url: file.uri, type, failOnCancel: false });
  } catch (cause) {
    throw new AppError('share_failed', `Cannot share a file of type ${type}`, { cause });
  }
}

/** Each method also resolves if the user cancels the share sheet. */
export const fileSharing = {
  async sharePdf(fileName, html) {
    const pdfFile = await createExportFile(fileName, async (file) => {
      const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
      await new File(uri).move(file);
    });
    await openShareSheet(pdfFile, 'application/pdf');
  },

  async shareCsv(fileName, chunks) {
    const csvFile = await createExportFile(fileName, (file) => {
      file.create();
      for (const chunk of chunks) file.write(chunk, { append: true });
    });
    await openShareSheet(csvFile, 'text/csv');
  },
};
