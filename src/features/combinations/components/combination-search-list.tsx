import type { Discipline } from '@core/training';
import { useSettings } from '@features/settings';
import { Button, EmptyState, SheetFooterSpacer } from '@shared/components';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, type ListRenderItem } from 'react-native';

import {
  type Combination,
  createSearchIndex,
  EMPTY_SEARCH_CRITERIA,
  orderForLibrary,
  searchCombinations,
  type SearchCriteria,
} from '../domain';
import { SearchField } from './search-field';
import { SearchFilters } from './search-filters';

interface CombinationSearchListProps {
  combinations: readonly Combination[];
  /** The options of the discipline filter. */
  disciplines: readonly Discipline[];
  renderItem: ListRenderItem<Combination>;
  /** Shown under "Mine" while none of `combinations` is the athlete's own. */
  userEmptyState: ReactElement;
}

/** A pinned search field over a virtualized list, whose filters scroll away with it. */
export function CombinationSearchList({
  combinations,
  disciplines,
  renderItem,
  userEmptyState,
}: CombinationSearchListProps): ReactNode {
  const { stance } = useSettings();
  const listRef = useRef<FlatList<Combination>>(null);
  const [criteria, setCriteria] = useState(EMPTY_SEARCH_CRITERIA);
  // Rendering the rows must not delay the next keystroke.
  const query = useDeferredValue(criteria.query);
  const { discipline, movements, isUserOnly } = criteria;
  const index = useMemo(() => createSearchIndex(orderForLibrary(combinations)), [combinations]);
  const results = useMemo(
    () => searchCombinations(index, { query, discipline, movements, isUserOnly }, stance),
    [index, query, discipline, movements, isUserOnly, stance],
  );

  function updateCriteria(changes: Partial<SearchCriteria>): void {
    setCriteria({ ...criteria, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmptyState(): ReactElement {
    const hasUserCombinations = combinations.some(({ source }) => source === 'user');
    if (isUserOnly && !hasUserCombinations) return userEmptyState;
    return (
      <EmptyState
        pose="cover_up"
        title="No matches"
        message="Try a name, a strike or numbers like 1-2-3, or use fewer filters."
      >
        <Button
          label="Show all"
          variant="secondary"
          onPress={() => updateCriteria(EMPTY_SEARCH_CRITERIA)}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <SearchField value={criteria.query} onChange={(text) => updateCriteria({ query: text })} />
      <FlatList
        ref={listRef}
        className="-mx-4 -mt-1 flex-1"
        contentContainerClassName="grow gap-3 px-4 pb-1"
        data={results}
        renderItem={renderItem}
        initialNumToRender={6}
        windowSize={5}
        nestedScrollEnabled
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <SearchFilters
            disciplines={disciplines}
            criteria={criteria}
            resultCount={results.length}
            onChange={updateCriteria}
          />
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={SheetFooterSpacer}
      />
    </>
  );
}
