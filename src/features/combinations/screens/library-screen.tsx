import { useAppNavigation } from '@core/routes';
import { DISCIPLINES } from '@core/training';
import { PremiumButton } from '@features/subscription';
import { EmptyState, QueryView, TabScreen } from '@shared/components';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { CombinationSearchList } from '../components/combination-search-list';
import { LibraryRow } from '../components/library-row';
import { useCombinations } from '../hooks/use-combinations';

export function LibraryScreen(): ReactNode {
  const navigation = useAppNavigation();
  const combinationsQuery = useCombinations();
  const openBuilder = (): void => navigation.navigate('CombinationBuilder');

  return (
    <TabScreen
      title="Library"
      isScrollable={false}
      accessory={
        <PremiumButton
          label="Create"
          icon={Plus}
          variant="outline"
          size="small"
          onPress={openBuilder}
        />
      }
    >
      <QueryView query={combinationsQuery}>
        {(combinations) => (
          <CombinationSearchList
            combinations={combinations}
            disciplines={DISCIPLINES}
            renderItem={({ item }) => <LibraryRow combination={item} />}
            userEmptyState={
              <EmptyState
                title="None of yours yet"
                message="Put your own strikes in order and hear them called."
              >
                <PremiumButton label="Create a combination" icon={Plus} onPress={openBuilder} />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
