import type { LocalDate } from '../domain/review/localDate';
import { selectScheduledItems, type ScheduledItem } from './practiceSelectors';
import type { RecordTables } from './records';

export interface DueItems {
  /** Due today or earlier, lowest last score first. */
  items: ScheduledItem[];
  itemsByChapterId: ReadonlyMap<string, ScheduledItem[]>;
  /** The first later date on which anything is due. */
  next?: { date: LocalDate; itemCount: number };
}

const findDueItems = (tables: RecordTables, today: LocalDate): DueItems => {
  const items: ScheduledItem[] = [];
  const itemsByChapterId = new Map<string, ScheduledItem[]>();
  let next: DueItems['next'];
  for (const scheduled of selectScheduledItems(tables)) {
    const { dueAt } = scheduled.schedule;
    if (dueAt <= today) {
      const chapterItems = itemsByChapterId.get(scheduled.item.chapterId) ?? [];
      chapterItems.push(scheduled);
      itemsByChapterId.set(scheduled.item.chapterId, chapterItems);
      items.push(scheduled);
    } else if (!next || dueAt <= next.date) {
      next = { date: dueAt, itemCount: dueAt === next?.date ? next.itemCount + 1 : 1 };
    }
  }
  return { items, itemsByChapterId, next };
};

// Every book card and chapter row asks for its count, so they share one result.
const cache = new WeakMap<object, { inputs: unknown[]; dueItems: DueItems }>();

export const selectDueItems = (tables: RecordTables, today: LocalDate): DueItems => {
  const inputs = [tables.practiceItems, tables.pages, today];
  const cached = cache.get(tables.attempts);
  if (cached?.inputs.every((input, index) => input === inputs[index])) {
    return cached.dueItems;
  }
  const dueItems = findDueItems(tables, today);
  cache.set(tables.attempts, { inputs, dueItems });
  return dueItems;
};
