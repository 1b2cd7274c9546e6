import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database } from './database';

export function createPhoneDatabase(): Database {
  return createDatabase(() => openDatabaseAsync('roundcall.db'));
}
