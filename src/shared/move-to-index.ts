import without from 'lodash/without';

/** Returns a copy of `items` with `item` at `index`. An `item` that is absent is inserted. */
export function moveToIndex<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  const reorderedItems = without(items, item);
  reorderedItems.splice(index, 0, item);
  return reorderedItems;
}
