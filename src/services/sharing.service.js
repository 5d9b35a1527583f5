import { lightFormat } from 'date-fns/lightFormat';

/** The name never includes a child's name, because it is visible outside the app. */
export function buildFileName(kind, extension) {
  return `Minutekeep-${kind}-${lightFormat(new Date(), 'yyyy-MM-dd-HHmmss')}.${extension}`;
}

/**
 * Opens the share sheet, or saves to the device where there is none. Resolves 'saved', 'canceled'
 * or 'shared'; 'shared' is not proof of a copy, because the sheet does not report cancellation.
 */
export async function shareFile({ files }, file) {
  if (!(await files.isSharingAvailable())) return files.saveFile(file);
  await files.openShareSheet(file);
  return 'shared';
}
