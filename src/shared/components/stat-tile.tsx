import type { ReactNode } from 'react';

import { Card, PressableCard } from './card';
import { Text } from './text';

interface StatTileProps {
  value: string;
  label: string;
  onPress?: () => void;
  className?: string;
}

/** A large value over its label. Sibling tiles in a row share the width. */
export function StatTile({ value, label, onPress, className = '' }: StatTileProps): ReactNode {
  const tileProps = {
    className: `shrink grow basis-[56px] gap-0 rounded-[20px] py-3 pl-3 pr-1 ${className}`,
    'aria-label': `${label}: ${value}`,
    children: (
      <>
        <Text
          variant="stat"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="max-[359px]:text-[26px]"
        >
          {value}
        </Text>
        <Text variant="secondary">{label}</Text>
      </>
    ),
  };

  return onPress ? (
    <PressableCard {...tileProps} onPress={onPress} />
  ) : (
    <Card accessible role="group" {...tileProps} />
  );
}
