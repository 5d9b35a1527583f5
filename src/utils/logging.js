/** Logs a handled error in development. Release builds log nothing: logs could hold record text. */
export function logHandledError(error) {
  if (__DEV__) console.info('Handled error:', error);
}
