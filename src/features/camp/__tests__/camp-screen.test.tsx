import { insertSessionRecord } from '@features/history';
import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildSessionRecord } from '@tests/factories';
import { pressControl, renderRoute } from '@tests/render-app';
import { abandonSession, completeSession, seekSession, startSession } from '@tests/session-helpers';

import { listCampSessions } from '../domain';

const FOUNDATIONS_ACHIEVEMENT_MESSAGE = 'Build is now open.';

/** Returns services whose history holds the first `completedCount` boxing camp sessions. */
async function createCampServices({ isPremium = true, completedCount = 0 } = {}) {
  const services = await createTestServices({ isPremium });
  for (const { id } of listCampSessions('boxing').slice(0, completedCount)) {
    const record = buildSessionRecord({ id, workoutId: id, campSessionId: id });
    await insertSessionRecord(services.database, record);
  }
  return services;
}

async function renderCamp(options?: Parameters<typeof createCampServices>[0]) {
  const services = await createCampServices(options);
  await renderRoute(services, 'Tabs', { screen: 'Camp' });
  return services;
}

async function completeCampSession(startLabel: string) {
  await pressControl(startLabel);
  await startSession();
  await completeSession();
}

async function returnFromSummary() {
  await pressControl('Done');
  await pressControl('Back');
}

function expectSessionStatus(order: number, status: string) {
  expect(screen.getByLabelText(new RegExp(`^Session ${order}, .+, ${status}$`))).toBeOnTheScreen();
}

describe('camp progress', () => {
  it('unlocks session 2 and leaves session 3 locked when session 1 is completed', async () => {
    await renderCamp();

    await completeCampSession('Start session 1');
    await returnFromSummary();

    expectSessionStatus(1, 'completed');
    expectSessionStatus(2, 'available');
    expectSessionStatus(3, 'locked');
  });

  it('counts the rounds of an abandoned session without unlocking the next', async () => {
    await renderCamp();
    await pressControl('Start session 1');
    await startSession();

    await seekSession(140);
    await abandonSession();
    await returnFromSummary();

    expect(screen.getByText('1 round finished')).toBeOnTheScreen();
    expectSessionStatus(2, 'locked');
  });

  it('adds the rounds of a repeated session without advancing', async () => {
    await renderCamp({ completedCount: 1 });

    await pressControl(/^Session 1,/);
    await completeCampSession('Repeat session');
    await returnFromSummary();

    expect(screen.getByText('6 rounds finished')).toBeOnTheScreen();
    expect(screen.getByText('1 of 9 sessions')).toBeOnTheScreen();
  });

  it('shows a phase achievement on the first Summary only', async () => {
    await renderCamp({ completedCount: 2 });
    await completeCampSession('Start session 3');
    expect(screen.getByText(FOUNDATIONS_ACHIEVEMENT_MESSAGE)).toBeOnTheScreen();

    await returnFromSummary();
    await pressControl(/^Session 3,/);
    await completeCampSession('Repeat session');

    expect(screen.getByRole('heading', { name: 'Workout complete' })).toBeOnTheScreen();
    expect(screen.queryByText(FOUNDATIONS_ACHIEVEMENT_MESSAGE)).not.toBeOnTheScreen();
  });

  it('shows the camp as complete after nine sessions', async () => {
    await renderCamp({ completedCount: 9 });

    expect(screen.getByRole('heading', { name: 'Camp complete' })).toBeOnTheScreen();
  });
});

describe('discipline selector', () => {
  it('shows separate progress for each discipline', async () => {
    await renderCamp({ completedCount: 2 });

    await pressControl('Karate', 'radio');

    expect(screen.getByText('0 of 9 sessions')).toBeOnTheScreen();
  });

  it('keeps its value after a restart', async () => {
    const services = await renderCamp();
    await pressControl('Muay Thai', 'radio');

    screen.unmount();
    await renderRoute(services, 'Tabs', { screen: 'Camp' });

    expect(screen.getByRole('radio', { name: 'Muay Thai' })).toBeChecked();
  });
});

describe('a guest', () => {
  it('sees the rounds of a locked session', async () => {
    await renderCamp({ isPremium: false });

    await pressControl('Session 9, Fight Night, locked');

    expect(screen.getByText('Feel them out')).toBeOnTheScreen();
    expect(screen.getByText('Morse Code')).toBeOnTheScreen();
  });

  it('gets the Paywall when starting the next session', async () => {
    await renderCamp({ isPremium: false });

    await pressControl('Start session 1');

    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
  });

  it('gets the Paywall when repeating a session after Premium has ended', async () => {
    await renderCamp({ isPremium: false, completedCount: 1 });

    await pressControl(/^Session 1,/);
    await pressControl('Repeat session');

    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
  });
});

describe('a locked session', () => {
  it('names its prerequisite instead of offering Start', async () => {
    await renderCamp();

    await pressControl(/^Session 2,/);

    expect(screen.getByText('Complete session 1 to unlock')).toBeOnTheScreen();
    expect(screen.queryByText('Start session')).not.toBeOnTheScreen();
  });
});
