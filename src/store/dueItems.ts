import type { LocalDate } from '../domain/review/localDate';
import { memoizeSelector } from './memoizeSelector';
import { selectScheduledItems, type ScheduledItem } from './practiceSelectors';
import type { RecordTable, RecordTables } from './records';

export interface DueItems {
  /** Due today or earlier, lowest last score first. */
  items: ScheduledItem[];
  itemsByChapterId: ReadonlyMap<string, ScheduledItem[]>;
  /** The first later date on which anything is due. */
  next?: { date: LocalDate; itemCount: number };
}

const findDueItems = (
  attempts: RecordTable<'attempts'>,
  practiceItems: RecordTable<'practiceItems'>,
  pages: RecordTable<'pages'>,
  today: LocalDate,
): DueItems => {
  const items: ScheduledItem[] = [];
  const itemsByChapterId = new Map<string, ScheduledItem[]>();
  let next: DueItems['next'];
  for (const scheduled of selectScheduledItems({ attempts, practiceItems, pages })) {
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
const findSharedDueItems = memoizeSelector(findDueItems);

export const selectDueItems = (
  tables: Pick<RecordTables, 'attempts' | 'practiceItems' | 'pages'>,
  today: LocalDate,
): DueItems => findSharedDueItems(tables.attempts, tables.practiceItems, tables.pages, today);
