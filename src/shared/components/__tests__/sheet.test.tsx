import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl } from '@tests/render-app';
import { useState } from 'react';
import { Dimensions, ScrollView } from 'react-native';

import { Sheet } from '../sheet';

const mockPresent = jest.fn();
const mockDismiss = jest.fn();

// The package's mock creates its functions per instance, too late to make `present` reject.
jest.mock('@lodev09/react-native-true-sheet', () => {
  const sheetMock = jest.requireActual<{ TrueSheet: typeof TrueSheet }>(
    '@lodev09/react-native-true-sheet/mock',
  );
  return {
    TrueSheet: class extends sheetMock.TrueSheet {
      override present = mockPresent;
      override dismiss = mockDismiss;
    },
  };
});

function SheetOwner({ onDismissed }: { onDismissed: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet title="Jab" isOpen={isOpen} onClose={() => setIsOpen(false)} onDismissed={onDismissed} />
  );
}

async function openSheet({ fontScale = 1 } = {}) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
  const onDismissed = jest.fn();
  render(<SheetOwner onDismissed={onDismissed} />);
  await flushUpdates();
  return onDismissed;
}

beforeEach(() => {
  mockPresent.mockReset().mockResolvedValue(undefined);
  mockDismiss.mockReset().mockResolvedValue(undefined);
});

it('dismisses the native sheet for its Close button', async () => {
  const onDismissed = await openSheet();

  await pressControl('Close');

  expect(mockDismiss).toHaveBeenCalledTimes(1);
  expect(onDismissed).toHaveBeenCalledTimes(1);
});

it('does not dismiss a sheet again after a swipe has dismissed it', async () => {
  const onDismissed = await openSheet();

  fireEvent(screen.UNSAFE_getByType(TrueSheet), 'didDismiss');
  await flushUpdates();

  expect(mockDismiss).not.toHaveBeenCalled();
  expect(onDismissed).toHaveBeenCalledTimes(1);
});

it('closes when the native sheet cannot be presented', async () => {
  mockPresent.mockRejectedValue(new Error('No presenting view controller found'));

  const onDismissed = await openSheet();

  expect(onDismissed).toHaveBeenCalledTimes(1);
});

it.each([
  [1, 0],
  [2, 1],
])('at font scale %d, wraps its content in %d scroll views', async (fontScale, expectedCount) => {
  await openSheet({ fontScale });

  expect(screen.UNSAFE_queryAllByType(ScrollView)).toHaveLength(expectedCount);
});
