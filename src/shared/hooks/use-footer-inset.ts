import { useSafeAreaInsets } from 'react-native-safe-area-context';

const HOME_INDICATOR_GAP = 4;
const MIN_FOOTER_INSET = 16;

/** Returns the bottom padding of a pinned footer. */
export function useFooterInset(): number {
  return Math.max(useSafeAreaInsets().bottom + HOME_INDICATOR_GAP, MIN_FOOTER_INSET);
}
