import noop from 'lodash/noop';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice, type NoticeProps } from './notice';

const TOAST_DURATION_MS = 4000;
const TOAST_SHADOW = { boxShadow: '0 8px 28px rgba(0, 0, 0, 0.4)' };

export const SAVE_FAILED_NOTICE: NoticeProps = {
  tone: 'error',
  title: 'That didn’t save',
  message: 'Check that your phone has free storage, then try again.',
};

type ShowToast = (notice: NoticeProps) => void;
const ShowToastContext = createContext<ShowToast>(noop);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  useEffect(() => {
    if (!notice) return;
    const timeoutId = setTimeout(() => setNotice(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notice]);

  return (
    <ShowToastContext value={setNotice}>
      {children}
      {notice && (
        <View className="absolute inset-x-4" style={{ top: insets.top + 8, pointerEvents: 'none' }}>
          <Animated.View entering={FadeInUp.duration(200)}>
            <View className="rounded-[26px] border-2 border-text-secondary" style={TOAST_SHADOW}>
              <Notice {...notice} />
            </View>
          </Animated.View>
        </View>
      )}
    </ShowToastContext>
  );
}

/** Native sheets and modals cover a toast; inside them, render a `Notice` instead. */
export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}
