import { useAppNavigation } from '@core/routes';
import type { Discipline } from '@core/training';
import { useToday } from '@features/history';
import { DisciplineFilter, TabScreen, Text } from '@shared/components';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { DailyFinishCard } from '../components/daily-finish-card';
import { FinishCard } from '../components/finish-card';
import { FINISH_DISCIPLINES, listFinishes } from '../domain';

export function FinishesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const finishes = listFinishes(discipline, useToday());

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
