import { StrikeThumbnail, TechniqueNote } from '@features/strikes';
import { formatStrikeDetails, getStrike } from '@features/strikes/domain';
import { RowGroup, Section, Text } from '@shared/components';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Combination } from '../domain';

export function TechniqueList({ combination }: { combination: Combination }): ReactNode {
  const strikes = uniq(combination.strikes).map(getStrike);

  return (
    <Section label="Technique">
      <RowGroup>
        {strikes.map((strike) => (
          <View key={strike.code} accessible className="flex-row gap-3 py-3">
            <StrikeThumbnail strikeCode={strike.code} />
            <View className="flex-1 gap-1">
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="strong">{strike.label}</Text>
                <Text variant="secondary">
                  {formatStrikeDetails(strike, combination.discipline)}
                </Text>
              </View>
              <TechniqueNote strike={strike} variant="secondary" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
