import { useAppNavigation } from '@core/routes';
import { useServices } from '@core/services';
import type { Discipline } from '@core/training';
import { DisciplineFilter, TabScreen, Text } from '@shared/components';
import { useForegroundEffect } from '@shared/hooks';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { DailyFinishCard } from '../components/daily-finish-card';
import { FinishCard } from '../components/finish-card';
import { FINISH_DISCIPLINES, listFinishes } from '../domain';

export function FinishesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const [epochMs, setEpochMs] = useState(clock.getEpochMs);
  useForegroundEffect(() => setEpochMs(clock.getEpochMs()));
  const finishes = listFinishes(discipline, epochMs);

  return (
    <TabScreen
      title="Finishes"
      accessory={<Text variant="label">{finishes.length} real fights</Text>}
      isScrollable={false}
    >
      <DisciplineFilter
        disciplines={FINISH_DISCIPLINES}
        value={discipline}
        onChange={setDiscipline}
      />
      <FlatList
        // A new filter starts from the top.
        key={discipline}
        data={finishes}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="gap-3 pb-4"
        renderItem={({ item: finish, index }) => {
          const CardComponent = index === 0 ? DailyFinishCard : FinishCard;
          return (
            <CardComponent
              finish={finish}
              onPress={() => navigation.navigate('FinishDetail', { finishId: finish.id })}
            />
          );
        }}
      />
    </TabScreen>
  );
}
