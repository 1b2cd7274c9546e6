import { useThemeColors } from '@core/theme';
import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, FlatList, View } from 'react-native';

import { Text } from './text';

const VirtualizedWheelPicker = withVirtualized(WheelPicker);
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const ITEM_HEIGHT = 44;

/** An item has a fixed height, so its text does not follow the system size. */
function renderOption({ item }: { item: { label: string } }): ReactElement {
  return (
    <Text
      variant="stat"
      allowFontScaling={false}
      className="text-center text-[28px]"
      style={{ lineHeight: ITEM_HEIGHT }}
    >
      {item.label}
    </Text>
  );
}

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
      itemHeight={ITEM_HEIGHT}
      visibleItemCount={5}
      enableScrollByTapOnItem
      onValueChanging={() => void selectionAsync()}
      onValueChanged={({ item }) => onChange(item.value)}
      renderItem={renderOption}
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
