import type { Combination } from '@features/combinations/domain';
import { MAX_COMBINATIONS_PER_ROUND, ROUND_LIMIT_MESSAGE } from '@features/combinations/domain';
import { Button, Card, InlineAlert, Notice, Text } from '@shared/components';
import { formatCount } from '@shared/format';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundHeader } from '../round-header';
import { RoundCombinationList, type ScrollViewRef } from './round-combination-list';

export interface EditedRound {
  theme: string | null;
  combinations: Combination[];
  /** How many of `combinations` the work time leaves no room to call. */
  uncalledCount: number;
  error: string | undefined;
}

interface RoundEditorProps {
  round: EditedRound;
  roundIndex: number;
  scrollViewRef: ScrollViewRef;
  onChange: (combinationIds: string[]) => void;
  onAdd: () => void;
  /** Omitted when copying the round would change nothing. */
  onCopy?: () => void;
}

export function RoundEditor({
  round,
  roundIndex,
  scrollViewRef,
  onChange,
  onAdd,
  onCopy,
}: RoundEditorProps): ReactNode {
  const { theme, combinations, uncalledCount, error } = round;

  return (
    <View className="gap-3">
      {uncalledCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(uncalledCount, 'combination')} won’t fit`}
          message={`There’s time to call ${combinations.length - uncalledCount} of these ${combinations.length}. Add work time or raise the pace.`}
        />
      )}
      <Card className={`gap-0 p-0 ${error ? 'border-error' : ''}`}>
        <View className="gap-2 p-4">
          <RoundHeader roundIndex={roundIndex} theme={theme} combinationCount={combinations.length}>
            {onCopy && (
              <Button
                label="Copy to all"
                icon={Copy}
                variant="outline"
                size="small"
                onPress={onCopy}
              />
            )}
          </RoundHeader>
          <InlineAlert message={error} />
        </View>
        {combinations.length > 0 && (
          <RoundCombinationList
            combinations={combinations}
            scrollViewRef={scrollViewRef}
            onChange={onChange}
          />
        )}
        <View className="px-4 pb-4 pt-1">
          {combinations.length < MAX_COMBINATIONS_PER_ROUND ? (
            <Button label="Add combinations" icon={Plus} variant="secondary" onPress={onAdd} />
          ) : (
            <Text variant="secondary" className="text-center">
              {ROUND_LIMIT_MESSAGE}.
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
}
