type SqlParameters = (string | number | null)[];

/** The subset of expo-sqlite's `SQLiteDatabase` that repositories use. */
export interface SqlExecutor {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row | null>;
}

type DatabaseTask<Result> = (executor: SqlExecutor) => Promise<Result>;

export interface Database extends SqlExecutor {
  /** `task` must use its `executor` argument: a call on the queued database would deadlock. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

async function executeTransaction<Result>(
  connection: SqlExecutor,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK would mask `error`.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

/** Serializes all access to one connection, because overlapping transactions corrupt each other. */
export function createDatabase(openConnection: () => Promise<SqlExecutor>): Database {
  let cachedConnection: SqlExecutor | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  /** A failure is not cached, so the next task tries to open the connection again. */
  async function getConnection(): Promise<SqlExecutor> {
    if (cachedConnection) return cachedConnection;
    const connection = await openConnection();
    await connection.execAsync('PRAGMA foreign_keys = ON');
    cachedConnection = connection;
    return connection;
  }

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(getConnection).then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    execAsync: (sql) => enqueueTask((connection) => connection.execAsync(sql)),
    runAsync: (...query) => enqueueTask((connection) => connection.runAsync(...query)),
    getAllAsync: (...query) => enqueueTask((connection) => connection.getAllAsync(...query)),
    getFirstAsync: (...query) => enqueueTask((connection) => connection.getFirstAsync(...query)),
    runTransaction: (task) => enqueueTask((connection) => executeTransaction(connection, task)),
  };
}
