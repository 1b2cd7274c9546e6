import { createTestDatabase } from '@tests/create-test-database';

import {
  hasUnlinkedPurchase,
  listEntitlements,
  saveEntitlement,
  setPurchaseLinked,
} from '../entitlement-repository';

const STORE_ENTITLEMENT = {
  source: 'store',
  premium: true,
  expiresAt: 2000,
  lastCheckedAt: 1000,
} as const;

async function createLinkedDatabase() {
  const database = await createTestDatabase();
  await saveEntitlement(database, STORE_ENTITLEMENT);
  await setPurchaseLinked(database, true);
  return database;
}

it('stores the store’s and the account’s entitlements separately', async () => {
  const database = await createTestDatabase();
  const accountEntitlement = { ...STORE_ENTITLEMENT, source: 'account', premium: false } as const;

  await saveEntitlement(database, STORE_ENTITLEMENT);
  await saveEntitlement(database, accountEntitlement);

  expect(await listEntitlements(database)).toEqual([STORE_ENTITLEMENT, accountEntitlement]);
});

it('keeps a purchase linked across a renewal', async () => {
  const database = await createLinkedDatabase();

  await saveEntitlement(database, { ...STORE_ENTITLEMENT, expiresAt: 3000 });

  expect(await hasUnlinkedPurchase(database)).toBe(false);
});

it('treats a purchase after a lapse as unlinked', async () => {
  const database = await createLinkedDatabase();

  await saveEntitlement(database, { ...STORE_ENTITLEMENT, premium: false });
  await saveEntitlement(database, STORE_ENTITLEMENT);

  expect(await hasUnlinkedPurchase(database)).toBe(true);
});
