import { Notice } from '../../../components/Notice';
import type { PracticeItem } from '../../../hooks/usePractice';
import { useRecord, useRecordState } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { isSourceChanged } from '../../../store/practiceSelectors';
import { SourceLink } from '../../source/SourceLink';
import { useSourcePage } from './useSourcePage';

/** Opens the item's passage on its page, and says when it is no longer there. */
export const ItemSourceLink = ({ item }: { item: PracticeItem }) => {
  const page = useSourcePage(item);
  const chapter = useRecord('chapters', item.chapterId);
  const hasChanged = useRecordState(({ tables }) => isSourceChanged(item, tables.pages));
  const quotes = item.passageText ? [item.passageText] : [];
  return (
    <>
      {hasChanged && <Notice tone="warning" message={t('practice.items.sourceChangedMessage')} />}
      {page && <SourceLink page={page} quotes={quotes} description={chapter?.title} />}
    </>
  );
};
