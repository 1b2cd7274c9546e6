import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { getFakePlayer } from '@tests/expo-audio-fake';
import { advanceTime, pressControl, renderRoute } from '@tests/render-app';

async function playPreview({ availableBytes = Infinity } = {}) {
  const services = await createTestServices();
  services.fileStore.availableBytes = availableBytes;
  await renderRoute(services, 'CombinationDetail', { combinationId: 'boxing-one-two' });
  await pressControl('Play preview');
}

it('offers to play again after the combination ends', async () => {
  await playPreview();
  expect(screen.getByRole('button', { name: 'Stop preview' })).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Play preview' })).toBeOnTheScreen();
});

it('stops when another screen opens', async () => {
  await playPreview();

  await pressControl('Add to workout');

  expect(getFakePlayer().isReleased).toBe(true);
});

it('says why it cannot play', async () => {
  await playPreview({ availableBytes: 0 });

  expect(screen.getByText('No room for the voice')).toBeOnTheScreen();
});
