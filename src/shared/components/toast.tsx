import noop from 'lodash/noop';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useReducer,
} from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/use-announcement';
import { Icon } from './icon';
import { NOTICE_TONES, type NoticeProps } from './notice';
import { Text } from './text';

const TOAST_DURATION_MS = 4000;

export const SAVE_FAILED_NOTICE: NoticeProps = {
  tone: 'error',
  title: 'That didn’t save',
  message: 'Check that your phone has free storage, then try again.',
};

export const DELETE_FAILED_NOTICE: NoticeProps = {
  ...SAVE_FAILED_NOTICE,
  title: 'That wasn’t deleted',
};

function Toast({ title, message, tone = 'info', icon }: NoticeProps): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <View className="absolute inset-x-4" style={{ top: insets.top + 6, pointerEvents: 'none' }}>
      <Animated.View entering={FadeInUp.duration(200)}>
        <View
          accessible
          role="alert"
          className={`flex-row items-center gap-3 rounded-[20px] px-4 py-3.5 ${tone === 'error' ? 'bg-error' : 'bg-text'}`}
        >
          <Icon icon={icon ?? NOTICE_TONES[tone].icon} color="background" />
          <View className="flex-1">
            <Text variant="strong" color="background">
              {title}
            </Text>
            {message ? (
              <Text variant="secondary" color="background">
                {message}
              </Text>
            ) : null}
          </View>
        </View>
      </Animated.View>
    </View>
  );
}

type ShowToast = (notice: NoticeProps) => void;
const ShowToastContext = createContext<ShowToast>(noop);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // Each notice is copied, so showing the same object again restarts the timeout.
  const [notice, setNotice] = useReducer(
    (_previous: NoticeProps | null, next: NoticeProps | null) => next && { ...next },
    null,
  );

  useEffect(() => {
    if (!notice) return;
    const timeoutId = setTimeout(() => setNotice(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notice]);

  return (
    <ShowToastContext value={setNotice}>
      {children}
      {notice && <Toast {...notice} />}
    </ShowToastContext>
  );
}

/** Native sheets and modals cover a toast; inside them, render a `Notice` instead. */
export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}
