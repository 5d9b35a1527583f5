// Gives a sql.js database the synchronous methods of expo-sqlite that the app calls. The preview,
// the tests and the benchmark all use it.

// sql.js reopens the connection when it exports, which resets these.
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'query_only'];

function readRows(statement, parameters) {
  statement.bind(parameters);
  const columns = statement.getColumnNames();
  const rows = [];
  while (statement.step()) {
    const values = statement.get();
    const row = {};
    for (let index = 0; index < columns.length; index += 1) row[columns[index]] = values[index];
    rows.push(row);
  }
  return rows;
}

/** `SQL` is the initialized sql.js module. `onWrite` is called after each statement that may write. */
export function openSqlJsDatabase(SQL, { bytes, onWrite = () => {} } = {}) {
  const connection = new SQL.Database(bytes);

  const database = {
    execSync(sql) {
      connection.exec(sql);
      onWrite();
    },
    runSync(sql, parameters = []) {
      connection.run(sql, parameters);
      onWrite();
    },
    getAllSync(sql, parameters = []) {
      const statement = connection.prepare(sql);
      try {
        return readRows(statement, parameters);
      } finally {
        statement.free();
      }
    },
    getFirstSync(sql, parameters) {
      return database.getAllSync(sql, parameters)[0] ?? null;
    },
    prepareSync(sql) {
      const statement = connection.prepare(sql);
      return {
        executeSync: (parameters) => statement.run(parameters),
        finalizeSync() {
          statement.free();
          onWrite();
        },
      };
    },
    withTransactionSync(task) {
      try {
        database.execSync('BEGIN');
        task();
        database.execSync('COMMIT');
      } catch (error) {
        database.execSync('ROLLBACK');
        throw error;
      }
    },
    serializeSync() {
      const pragmas = CONNECTION_PRAGMAS.map(
        (name) => `PRAGMA ${name} = ${database.getFirstSync(`PRAGMA ${name}`)[name]}`,
      );
      const exportedBytes = connection.export();
      connection.exec(pragmas.join(';'));
      return exportedBytes;
    },
    closeSync: () => connection.close(),
  };
  return database;
}
