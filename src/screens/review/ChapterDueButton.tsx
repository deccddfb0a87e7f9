import Repeat2 from 'lucide-react-native/icons/repeat-2';

import { Chip } from '../../components/Chip';
import { useDueItems } from '../../hooks/useReview';
import { t } from '../../i18n';
import { useStartReview } from './useStartReview';

/** Shows a chapter's due count, and starts its review. */
export const ChapterDueButton = ({ chapterId }: { chapterId: string }) => {
  const items = useDueItems().itemsByChapterId.get(chapterId);
  const startReview = useStartReview();
  return (
    items && (
      <Chip
        icon={Repeat2}
        label={t('review.dueCount', { count: items.length })}
        accessibilityLabel={t('review.reviewCount', { count: items.length })}
        onPress={() => startReview(items)}
      />
    )
  );
};
