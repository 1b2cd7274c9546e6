import { useThemeColors } from '@core/theme';
import { type SheetDetent, TrueSheet } from '@lodev09/react-native-true-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';

import { useFooterInset, useIsLargeText } from '../hooks';
import { IconButton } from './icon-button';
import { Text } from './text';

const CONTENT_HEIGHT_DETENTS: SheetDetent[] = ['auto'];
const TALL_DETENTS: SheetDetent[] = [0.88];

const FooterHeightContext = createContext(0);

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user closes the sheet: by its button, a swipe, the backdrop or Android Back. */
  onClose: () => void;
  /** Called after the sheet has left the screen, whatever closed it. Navigate from here. */
  onDismissed?: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** A tall sheet whose children include a ScrollView or a list. The default fits its content. */
  isScrollable?: boolean;
}

export function Sheet({
  isOpen,
  onClose,
  onDismissed,
  title,
  subtitle,
  footer,
  isScrollable = false,
  children,
}: SheetProps): ReactNode {
  const colors = useThemeColors();
  const footerInset = useFooterInset();
  // Large text can outgrow the screen, and a sheet that fits its content cannot scroll.
  const needsScrollView = useIsLargeText() && !isScrollable;
  const isTall = isScrollable || needsScrollView;
  const sheetRef = useRef<TrueSheet>(null);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  // The native sheet stays mounted until its dismissal animation ends.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  function handleNativeClose(): void {
    isPresentedRef.current = false;
    onClose();
  }
  // Otherwise a transparent route would stay open with no sheet, and block every touch.
  const handlePresentFailure = useEffectEvent(handleNativeClose);
  const handleDismissed = useEffectEvent(() => {
    setIsMounted(false);
    onDismissed?.();
  });
  useEffect(() => {
    const sheet = sheetRef.current;
    if (!sheet) return;
    if (isOpen) {
      isPresentedRef.current = true;
      sheet.present().catch(() => handlePresentFailure());
    } else {
      const dismissal = isPresentedRef.current ? sheet.dismiss() : Promise.resolve();
      void dismissal.finally(() => handleDismissed());
    }
  }, [isOpen]);

  if (!isMounted) return null;

  const header = (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-5">
      <View className="flex-1">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
  const footerView = (
    <View
      className={`gap-2 bg-card px-4 pt-3 ${isTall && footer ? 'border-t border-border' : ''}`}
      style={{ paddingBottom: footerInset }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <TrueSheet
      ref={sheetRef}
      detents={isTall ? TALL_DETENTS : CONTENT_HEIGHT_DETENTS}
      scrollable={isTall}
      style={isTall && { height: '100%' }}
      insetAdjustment="never"
      cornerRadius={28}
      backgroundColor={colors.card}
      accessibilityOptions={{ paneTitle: title }}
      onDidDismiss={isOpen ? handleNativeClose : undefined}
      header={header}
      footer={isTall ? footerView : undefined}
    >
      <View className="gap-3 px-4" style={isTall && { flex: 1 }}>
        <FooterHeightContext value={footerHeight}>
          {needsScrollView ? <SheetScrollView>{children}</SheetScrollView> : children}
        </FooterHeightContext>
      </View>
      {!isTall && footerView}
    </TrueSheet>
  );
}

/** Ends a list in a scrollable sheet, whose footer floats over the bottom of the list. */
export function SheetFooterSpacer(): ReactNode {
  return <View style={{ height: use(FooterHeightContext) }} />;
}

function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3"
    >
      {children}
      <SheetFooterSpacer />
    </ScrollView>
  );
}
