import type { RootStackParamList } from '@core/routes';
import type { AppServices } from '@core/services';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { RootNavigator } from '../src/navigation/root-navigator';
import { AppProviders } from '../src/startup/app-providers';

const SETTLE_ITERATION_COUNT = 5;
const TAP_INTERVAL_MS = 500;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Keeps the next press from counting as the second of a double tap. */
export function advancePastDoubleTap() {
  return advanceTime(TAP_INTERVAL_MS);
}

/** Flushes queries and mutations, and the renders and dependent queries that they cause. */
export async function flushUpdates() {
  for (let iteration = 0; iteration < SETTLE_ITERATION_COUNT; iteration++) await advanceTime(1);
}

/** Launches the whole app. To restart it, call `screen.unmount()` and pass the same services. */
export async function renderApp(services: AppServices) {
  render(<App services={services} />);
  await flushUpdates();
}

/** Opens one route on top of the tabs, past the safety notice. */
export async function renderRoute<RouteName extends keyof RootStackParamList>(
  services: AppServices,
  name: RouteName,
  params?: RootStackParamList[RouteName],
) {
  const parentRoutes = name === 'Tabs' ? [] : [{ name: 'Tabs', params: { screen: 'Me' } }];
  render(
    <AppProviders services={services}>
      <NavigationContainer initialState={{ routes: [...parentRoutes, { name, params }] }}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
