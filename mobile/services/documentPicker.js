import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { AppError } from '../domain/errors';

export const documentPicker = {
  /** Resolves to `{ uri, name, sizeBytes }` of a copy in the cache, or to null if cancelled. */
  async pickDocument() {
    // No filter by type: Android's providers give a CSV file many different MIME types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ uri, name }] = assets;
    return { uri, name, sizeBytes: new File(uri).size };
  },

  /** Reads a picked document once, and deletes its copy, which holds health data. */
  async readText({ uri }) {
    const file = new File(uri);
    try {
      return await file.text();
    } catch (cause) {
      throw new AppError('import_file_unreadable', `Cannot read ${uri} as text`, { cause });
    } finally {
      if (file.exists) file.delete();
    }
  },
};
