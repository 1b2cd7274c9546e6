import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { pressControl } from '@tests/render-app';
import { openURL } from 'expo-linking';

import { queryHeading, renderMeTab } from './subscription-helpers';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('opens the Paywall for a guest', async () => {
  await renderMeTab(await createTestServices());

  await pressControl('Get Premium');

  expect(queryHeading('Roundcall Premium')).toBeOnTheScreen();
});

it('shows a subscriber when the current period ends', async () => {
  jest.setSystemTime(new Date(2027, 2, 5, 12));

  await renderMeTab(await createTestServices({ isPremium: true }));

  expect(screen.getByText('Current period ends Mar 5, 2028.')).toBeOnTheScreen();
});

it.each([
  [true, 'Premium restored'],
  [false, 'Nothing to restore'],
])('shows the result of Restore when isPremium is %s', async (isPremium, expectedText) => {
  await renderMeTab(await createTestServices({ isPremium }));

  await pressControl('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the store’s page to manage the subscription', async () => {
  const services = await createTestServices({ isPremium: true });
  await renderMeTab(services);

  await pressControl('Manage subscription');

  expect(openURL).toHaveBeenCalledWith(services.billing.manageSubscriptionUrl);
});
