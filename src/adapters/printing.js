import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { locateExportFile } from './cacheDirectories';

const LETTER_SIZE_POINTS = { width: 612, height: 792 };
const MARGINS_POINTS = { top: 43, right: 43, bottom: 43, left: 43 };

export const printing = {
  /** Renders `html` into the cache and resolves its { uri, name, mimeType }. */
  async createPdf(html, name) {
    // Android takes margins from the document's @page rule, and would apply the system text size.
    const platformOptions = Platform.OS === 'ios' ? { margins: MARGINS_POINTS } : { textZoom: 100 };
    const { uri } = await printToFileAsync({ html, ...LETTER_SIZE_POINTS, ...platformOptions });
    const destination = locateExportFile(name);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name, mimeType: 'application/pdf' };
  },
};
