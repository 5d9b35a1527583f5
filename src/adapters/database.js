import { openDatabaseSync } from 'expo-sqlite';

let connection = null;

/**
 * Opens the database once. On Android two opens of one name share a native object, and garbage
 * collection of either closes it (expo/expo#48999).
 */
export function openDatabase() {
  connection ??= openDatabaseSync('minutekeep.db', { useNewConnection: true });
  return connection;
}
