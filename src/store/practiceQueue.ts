import type { LocalDate } from '../domain/review/localDate';
import { isSourceChanged, selectItemHistory } from './practiceSelectors';
import type { ItemSummary, RecordTables } from './records';

const [DUE_RANK, NEW_RANK, SCHEDULED_RANK] = [0, 1, 2];

/**
 * The items of `pageIds` in the order in which to practise them: those that are due, lowest score
 * first; then new ones, in the order of `pageIds`; then the rest, longest unpractised first.
 */
export const selectPracticeQueue = (
  tables: Pick<RecordTables, 'attempts' | 'pages'>,
  items: readonly ItemSummary[],
  pageIds: readonly string[],
  today: LocalDate,
): ItemSummary[] => {
  const rankItem = (item: ItemSummary) => {
    const { schedule, lastAttempt } = selectItemHistory(tables.attempts, item.id);
    if (!schedule || !lastAttempt) {
      return { item, rank: NEW_RANK, order: pageIds.indexOf(item.sourcePageIds[0] ?? '') };
    }
    return schedule.dueAt <= today
      ? { item, rank: DUE_RANK, order: lastAttempt.score ?? 0 }
      : { item, rank: SCHEDULED_RANK, order: Date.parse(lastAttempt.createdAt) };
  };
  return items
    .filter(item => item.sourcePageIds.every(pageId => pageIds.includes(pageId)))
    .filter(item => !isSourceChanged(item, tables.pages))
    .map(rankItem)
    .sort((first, second) => first.rank - second.rank || first.order - second.order)
    .map(({ item }) => item);
};
