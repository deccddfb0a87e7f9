/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export const moveItem = <Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] => {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
};
