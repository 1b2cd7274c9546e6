import { getLocalDate } from '@features/history/domain';
import { screen, within } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildWorkout } from '@tests/factories';
import { advanceTime, pressControl, renderRoute } from '@tests/render-app';
import { createServicesWithWorkouts } from '@tests/workout-helpers';
import { openURL } from 'expo-linking';

import { findFinish, listFinishes } from '../domain';

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));

const FINISH = findFinish('panpayak-michael-2022')!;

async function openStudy(finishId = FINISH.id) {
  await renderRoute(await createTestServices(), 'FinishDetail', { finishId });
}

describe('the Finishes tab', () => {
  it('lists only the finishes of the selected discipline', async () => {
    await renderRoute(await createTestServices(), 'Tabs', { screen: 'Finishes' });

    await pressControl('Kickboxing', 'radio');

    const cards = screen.getAllByRole('button', { name: / vs / });
    expect(cards).toHaveLength(listFinishes('kickboxing', '2027-01-09').length);
    for (const card of cards) expect(card).toHaveTextContent(/Kickboxing · \d{4}/);
  });

  it('opens a study for a guest', async () => {
    await renderRoute(await createTestServices(), 'Tabs', { screen: 'Finishes' });

    await pressControl(/Today’s study/);

    expect(screen.getByRole('heading', { name: 'Why it works' })).toBeOnTheScreen();
  });

  it('counts the workouts that include a finish', async () => {
    const finish = listFinishes(null, getLocalDate(Date.now()))[1]!;
    const services = await createServicesWithWorkouts([buildWorkout([[finish.adaptation.id]])]);

    await renderRoute(services, 'Tabs', { screen: 'Finishes' });

    const card = screen.getByRole('button', { name: /In 1 workout/ });
    expect(within(card).getByText(finish.title)).toBeOnTheScreen();
  });
});

describe('a finish study', () => {
  it('keeps the observed strikes apart from the adaptation', async () => {
    await openStudy();

    const observedCard = within(screen.getByLabelText('Observed'));
    expect(observedCard.getByText('Left high kick')).toBeOnTheScreen();
    expect(observedCard.queryByText('Rear roundhouse')).toBeNull();
  });

  it('shows the caveat when the reports disagree', async () => {
    await openStudy('pacquiao-hatton-2009');

    expect(screen.getByText(/whether it was a cross or a hook/)).toBeOnTheScreen();
  });

  it('plays the adaptation once', async () => {
    await openStudy();

    await pressControl('Play preview');
    expect(screen.getByRole('button', { name: 'Stop preview' })).toBeOnTheScreen();

    await advanceTime(10_000);
    expect(screen.getByRole('button', { name: 'Play preview' })).toBeOnTheScreen();
  });

  it('explains a strike of the adaptation', async () => {
    await openStudy();

    await pressControl('Lead hook');

    expect(screen.getByRole('heading', { name: 'Lead hook' })).toBeOnTheScreen();
  });

  it('lists the workouts and rounds that include the adaptation', async () => {
    const { id } = FINISH.adaptation;
    const services = await createServicesWithWorkouts([
      buildWorkout([[id], [], [id]], { name: 'Bag Work' }),
      buildWorkout([['boxing-one-two']], { id: 'other', name: 'Hands Only' }),
    ]);

    await renderRoute(services, 'FinishDetail', { finishId: FINISH.id });

    expect(screen.getByRole('button', { name: /Bag Work/ })).toHaveTextContent(/In rounds 1 and 3/);
    expect(screen.queryByText('Hands Only')).toBeNull();
  });

  it('opens its report', async () => {
    await openStudy();

    await pressControl(/Read the report/);

    expect(openURL).toHaveBeenLastCalledWith(FINISH.source.url);
  });

  it('shows an error when its report cannot be opened', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity handles the URL'));
    await openStudy();

    await pressControl(/Read the report/);

    expect(screen.getByText(/^That didn’t open\. Visit http/)).toBeOnTheScreen();
  });

  it('links to the Finishes tab when it has been removed', async () => {
    await openStudy('removed-finish');

    await pressControl('Browse finishes');

    expect(screen.getByRole('heading', { name: 'Finishes' })).toBeOnTheScreen();
  });
});
