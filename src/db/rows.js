const BOOLEAN_COLUMNS = new Set([
  'active',
  'lock_enabled',
  'reminders_enabled',
  'disclaimer_accepted',
]);

function toCamelCase(column) {
  return column.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());
}

/** Runs a query and maps its snake_case rows to camelCase records. */
export function selectAll(database, sql, parameters = []) {
  const rows = database.getAllSync(sql, parameters);
  const fields = Object.keys(rows[0] ?? {}).map((column) => ({
    column,
    name: toCamelCase(column),
    isBoolean: BOOLEAN_COLUMNS.has(column),
  }));
  return rows.map((row) => {
    const record = {};
    for (const { column, name, isBoolean } of fields) {
      record[name] = isBoolean ? row[column] === 1 : row[column];
    }
    return record;
  });
}

export function selectFirst(database, sql, parameters) {
  return selectAll(database, sql, parameters)[0] ?? null;
}

/** Prepares `sql` once and runs it with the parameters of each record. */
export function runForEach(database, sql, records, getParameters) {
  const statement = database.prepareSync(sql);
  try {
    for (const record of records) statement.executeSync(getParameters(record));
  } finally {
    statement.finalizeSync();
  }
}
