import type { ScreenProps } from '@core/routes';
import { SessionAchievements } from '@features/achievements';
import { findCampSession } from '@features/camp/domain';
import { SessionReport, useSessionRecord, WeekStrip } from '@features/history';
import type { SessionRecord } from '@features/history/domain';
import { Button, EmptyState, Notice, QueryView, Screen, Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function SummaryHeading({ record }: { record: SessionRecord }): ReactNode {
  const campSession = findCampSession(record.workoutId);

  return (
    <View className="gap-1 pt-3">
      <Text variant="label" color="text">
        {campSession ? joinMetadata('Camp', `Session ${campSession.order}`) : record.workoutName}
      </Text>
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={1.1}
        className="max-w-[288px] text-[64px] leading-[66px]"
      >
        {record.status === 'completed' ? 'Workout complete' : 'Session ended'}
      </Text>
    </View>
  );
}

function EarlyEndNote({ record }: { record: SessionRecord }): ReactNode {
  if (record.workSecDone === 0) {
    return <EmptyState title="Stopped before the bell" message="Come back when you’re ready." />;
  }
  return (
    <Notice icon={Flame} title="It all counts" message="The work you did is in your history." />
  );
}

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const recordQuery = useSessionRecord(route.params.sessionId);

  /** Keeps only the tabs under History, so that Back does not return to the workout's screens. */
  function openHistory(): void {
    // An editor's unsaved changes would block `popToTop` and leave the Summary under History.
    const isEditorOpen = navigation.getState().routes.some(({ name }) => name === 'WorkoutEditor');
    if (isEditorOpen) return navigation.replace('History');
    navigation.popToTop();
    navigation.navigate('History');
  }

  return (
    <Screen
      gradientColor={recordQuery.data?.status === 'completed' ? 'accent' : undefined}
      footer={<Button label="Done" onPress={openHistory} />}
    >
      <QueryView query={recordQuery}>
        {(record) =>
          record && (
            <>
              <SummaryHeading record={record} />
              <SessionReport record={record}>
                <SessionAchievements sessionId={record.id} />
              </SessionReport>
              <WeekStrip />
              {record.status === 'abandoned' && <EarlyEndNote record={record} />}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
