import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {range(rowCount).map((rowIndex) => (
        <Card key={rowIndex} className="flex-row items-center p-3">
          <View className="h-16 w-16 rounded-2xl bg-control-background" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded-full bg-control-background" />
            <View className="h-3 w-2/5 rounded-full bg-control-background" />
          </View>
        </Card>
      ))}
    </View>
  );
}
