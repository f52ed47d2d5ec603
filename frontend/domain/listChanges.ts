export type ListItem = { id: string };

/** The effect of a write on one of the member's lists. An `item` of null removes the item. */
export type ListChange<Item extends ListItem = ListItem> = {
  listName: string;
  itemId: string;
  item: Item | null;
};

/** Replaces, appends or removes one item. Applying a change twice equals applying it once. */
export function applyListChange<Item extends ListItem>(items: Item[], change: ListChange<Item>): Item[] {
  const { itemId, item: changedItem } = change;
  if (changedItem === null) return items.filter((item) => item.id !== itemId);
  if (!items.some((item) => item.id === itemId)) return [...items, changedItem];
  return items.map((item) => (item.id === itemId ? changedItem : item));
}
