// A `file` is { uri, name, mimeType } and is stored in the app's cache.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { listCachedFiles, locateExportFile } from './cacheDirectories';

const TYPE_IDENTIFIERS = { 'application/json': 'public.json', 'application/pdf': 'com.adobe.pdf' };

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // Cancellation rejects, with ERR_FILE_PICKING_CANCELLED on iOS and ERR_PICKER_CANCELLED on Android.
    if (error.code?.endsWith('_CANCELLED')) return null;
    throw error;
  }
}

export const files = {
  writeCachedFile(name, mimeType, text) {
    const file = locateExportFile(name);
    file.write(text);
    return { uri: file.uri, name, mimeType };
  },

  /** Removes the cached files last modified before `cutoffTime` (epoch milliseconds), or all. */
  removeCachedFiles(cutoffTime = Infinity) {
    for (const file of listCachedFiles()) {
      if ((file.lastModified ?? 0) < cutoffTime) file.delete();
    }
  },

  isSharingAvailable() {
    return isAvailableAsync();
  },

  openShareSheet({ uri, mimeType }) {
    return shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
  },

  /** Copies `file` to a directory that the parent picks. Resolves 'saved' or 'canceled'. */
  async saveFile({ uri, name, mimeType }) {
    const directory = await pickDirectory();
    if (!directory) return 'canceled';
    const bytes = await new File(uri).bytes();
    const copy = directory.createFile(name, mimeType);
    copy.write(bytes);
    const copiedBytes = await copy.bytes();
    if (
      copiedBytes.length !== bytes.length ||
      copiedBytes.some((byte, index) => byte !== bytes[index])
    ) {
      throw new Error(`The saved copy of ${name} differs from its source`);
    }
    return 'saved';
  },

  /** Resolves { size, readBytes, removeCopy }, or null if the parent cancels. */
  async pickFile() {
    // Android often labels JSON as application/octet-stream, so every type is allowed.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const copy = new File(result.assets[0].uri);
    return { size: copy.size, readBytes: () => copy.bytes(), removeCopy: () => copy.delete() };
  },
};
