import { FONT_FAMILIES, useThemeColors } from '@core/theme';
import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, FlatList, View } from 'react-native';

const VirtualizedWheelPicker = withVirtualized(WheelPicker);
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

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const option = options[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (option) onChange(option.value);
  }

  const picker = (
    <VirtualizedWheelPicker
      width="100%"
      data={options}
      value={value}
      itemHeight={44}
      visibleItemCount={5}
      enableScrollByTapOnItem
      onValueChanging={() => void selectionAsync()}
      onValueChanged={({ item }) => onChange(item.value)}
      itemTextStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.display, fontSize: 28 }}
      overlayItemStyle={{ backgroundColor: colors.text, opacity: 0.08, borderRadius: 14 }}
    />
  );

  return (
    <View
      accessible
      // iOS maps no trait to role="slider", and VoiceOver needs one to send the actions.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex]?.label}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      {/* Directly inside a vertical list or ScrollView, a virtualized list cannot scroll itself. */}
      <FlatList
        horizontal
        scrollEnabled={false}
        data={[]}
        renderItem={null}
        contentContainerClassName="w-full"
        ListHeaderComponent={picker}
        ListHeaderComponentStyle={{ width: '100%' }}
      />
    </View>
  );
}
