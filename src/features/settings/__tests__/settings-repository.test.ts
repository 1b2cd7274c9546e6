import { createTestDatabase } from '@tests/create-test-database';

import { DEFAULT_SETTINGS } from '../domain';
import { getSettings, saveSettings } from '../settings-repository';

it('returns the defaults for a new database', async () => {
  expect(await getSettings(await createTestDatabase())).toEqual(DEFAULT_SETTINGS);
});

it('changes only the saved keys', async () => {
  const database = await createTestDatabase();

  await saveSettings(database, { stance: 'southpaw' });
  await saveSettings(database, { encouragement: false });

  expect(await getSettings(database)).toEqual({
    ...DEFAULT_SETTINGS,
    stance: 'southpaw',
    encouragement: false,
  });
});
