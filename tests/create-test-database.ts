import { createDatabase, migrateDatabase, type SqlExecutor } from '@core/database';
import initSqlJs, { type Database as SqlJsDatabase, type SqlValue } from 'sql.js';

/** Adapts sql.js, which is SQLite compiled to WebAssembly, to expo-sqlite's async interface. */
function createConnection(sqlite: SqlJsDatabase): SqlExecutor {
  function selectRows<Row>(sql: string, parameters: SqlValue[]) {
    const statement = sqlite.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }
  const deferCall = <Result>(call: () => Result) => Promise.resolve().then(call);

  return {
    execAsync: (sql) => deferCall(() => void sqlite.exec(sql)),
    runAsync: (sql, parameters) =>
      deferCall(() => ({ changes: sqlite.run(sql, parameters).getRowsModified() })),
    getAllAsync: (sql, parameters) => deferCall(() => selectRows(sql, parameters)),
    getFirstAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      deferCall(() => selectRows<Row>(sql, parameters)[0] ?? null),
  };
}

export async function createEmptyDatabase() {
  const sqlJs = await initSqlJs();
  return createDatabase(() => Promise.resolve(createConnection(new sqlJs.Database())));
}

/** Returns an in-memory database with the current schema and no content. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database);
  return database;
}
