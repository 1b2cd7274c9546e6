import { Icon, Pressable, TextInput } from '@shared/components';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Longer than a name, and than the longest sequence of strike labels. */
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  return (
    <View className="justify-center">
      <TextInput
        label="Search combinations"
        role="searchbox"
        placeholder="Try “teep” or “1-2-3”"
        className="min-h-12 px-11"
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View className="absolute left-3.5" style={{ pointerEvents: 'none' }}>
        <Icon icon={Search} color="textSecondary" />
      </View>
      {value !== '' && (
        <Pressable
          aria-label="Clear search"
          className="absolute right-0.5 h-11 w-11 items-center justify-center"
          onPress={() => onChange('')}
        >
          <Icon icon={CircleX} size={18} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
}
