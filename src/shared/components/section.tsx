import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { InlineAlert } from './inline-alert';
import { Text } from './text';

interface SectionProps {
  label: string;
  error?: string;
}

/** A labeled group of content or form controls, with its error below. */
export function Section({ label, error, children }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <Text variant="label" role="heading">
        {label}
      </Text>
      {children}
      <InlineAlert message={error} />
    </View>
  );
}
