import { StrikeChip } from '@features/strikes';
import { Card, Icon, Text } from '@shared/components';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Finish } from '../domain';

/** Outlined, so that the strikes stand out from the movement between them. */
function DefenseChip({ label }: { label: string }): ReactNode {
  return (
    <View className="justify-center rounded-[10px] border border-border px-2.5 py-[5px]">
      <Text variant="chip" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** What the report says, with none of our own interpretation. */
export function ObservedCard({ finish }: { finish: Finish }): ReactNode {
  const { source, observedText, observedStrikes, caveat } = finish;

  return (
    <Card role="group" aria-label="Observed" className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" role="heading">
          Observed
        </Text>
        <Text variant="secondary" className="shrink text-right">
          via {source.name}
        </Text>
      </View>
      <Text>{observedText}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {observedStrikes.map(({ label, movement }, strikeIndex) => {
          const Chip = movement === 'defense' ? DefenseChip : StrikeChip;
          return <Chip key={strikeIndex} label={label} />;
        })}
      </View>
      {caveat ? (
        <View className="flex-row gap-2 pt-0.5">
          <View className="pt-0.5">
            <Icon icon={Info} size={14} color="textSecondary" />
          </View>
          <Text variant="secondary" className="flex-1">
            {caveat}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
