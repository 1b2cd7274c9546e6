import { act, screen } from '@testing-library/react-native';
import type { TestServices } from '@tests/create-test-services';
import { flushUpdates, renderRoute } from '@tests/render-app';

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

export function renderMeTab(services: TestServices) {
  return renderRoute(services, 'Tabs', { screen: 'Me' });
}

/** Applies a change from outside the app, such as a store or socket event, and lets the app react. */
export async function applyExternalChange(applyChange: () => void) {
  act(applyChange);
  await flushUpdates();
}
