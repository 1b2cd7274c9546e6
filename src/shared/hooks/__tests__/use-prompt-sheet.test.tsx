import { act, renderHook } from '@testing-library/react-native';

import { usePromptSheet } from '../use-prompt-sheet';

function renderPrompt() {
  const onConfirm = jest.fn();
  const { result } = renderHook(() => usePromptSheet<string>({ onConfirm, onClose: jest.fn() }));
  return { result, onConfirm };
}

it('ignores a confirmation that follows a cancellation', () => {
  const { result, onConfirm } = renderPrompt();

  act(() => result.current.sheetProps.onClose());
  act(() => result.current.confirmValue('delete'));
  result.current.sheetProps.onDismissed();

  expect(onConfirm).not.toHaveBeenCalled();
});

it('keeps the first of two confirmed values', () => {
  const { result, onConfirm } = renderPrompt();

  act(() => result.current.confirmValue('duplicate'));
  act(() => result.current.confirmValue('edit'));
  result.current.sheetProps.onDismissed();

  expect(onConfirm.mock.calls).toEqual([['duplicate']]);
});
