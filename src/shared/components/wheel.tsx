import { FONT_FAMILIES, useThemeColors } from '@core/theme';
import WheelPicker from '@quidone/react-native-wheel-picker';
import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useDeferredValue } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WheelProps {
  /** The accessible name. */
  label: string;
  /** Must keep its identity between renders. */
  options: readonly { value: number; label: string }[];
  value: number;
  onChange: (value: number) => void;
}

export function Wheel({ label, options, value, onChange }: WheelProps): ReactNode {
  const colors = useThemeColors();
  const selectedIndex = options.findIndex((option) => option.value === value);
  // Mounting at the first option makes the picker scroll to `value`, without `contentOffset`.
  const displayedValue = useDeferredValue(value, options[0]?.value);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const option = options[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (option) onChange(option.value);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex]?.label}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <WheelPicker
        data={options}
        value={displayedValue}
        itemHeight={44}
        visibleItemCount={5}
        enableScrollByTapOnItem
        onValueChanging={() => void selectionAsync()}
        onValueChanged={({ item }) => onChange(item.value)}
        itemTextStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.display, fontSize: 28 }}
        overlayItemStyle={{ backgroundColor: colors.text, opacity: 0.08, borderRadius: 14 }}
      />
    </View>
  );
}
