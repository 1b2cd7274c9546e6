import { FONT_FAMILIES, useThemeColors } from '@core/theme';
import WheelPicker from '@quidone/react-native-wheel-picker';
import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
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
  // The wheel mounts at its first option and turns to `value` once it has a size.
  const [hasLayout, setHasLayout] = useState(false);
  const [wasTouched, setWasTouched] = useState(false);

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
      onLayout={() => setHasLayout(true)}
      onTouchStart={() => setWasTouched(true)}
    >
      <WheelPicker
        data={options}
        value={hasLayout ? value : (options[0]?.value ?? value)}
        itemHeight={44}
        visibleItemCount={5}
        enableScrollByTapOnItem
        onValueChanging={wasTouched ? () => void selectionAsync() : undefined}
        onValueChanged={({ item }) => onChange(item.value)}
        itemTextStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.display, fontSize: 28 }}
        overlayItemStyle={{ backgroundColor: colors.text, opacity: 0.08, borderRadius: 14 }}
      />
    </View>
  );
}
