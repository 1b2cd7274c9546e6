export { createDatabase, type Database, type SqlExecutor } from './database';
export { migrateDatabase, NewerSchemaError } from './migrate-database';
