import Columns2 from 'lucide-react-native/icons/columns-2';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { memo } from 'react';

import { IconButton } from '../../components/IconButton';
import { Ellipsis } from '../../components/singlePathIcons';
import { TitleBar } from '../../components/TitleBar';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { getPageTitle } from '../chapter/pagePresentation';
import { usePaneArrangement } from './panes/paneLayoutStore';

interface PageHeaderProps {
  page: ChapterPage;
  subtitle: string;
  onOpenMenu?: () => void;
}

export const PageHeader = memo(({ page, subtitle, onOpenMenu }: PageHeaderProps) => {
  const { isSideBySide, toggleArrangement } = usePaneArrangement();
  return (
    <TitleBar
      title={getPageTitle(page)}
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon={isSideBySide ? Rows2 : Columns2}
            label={t(isSideBySide ? 'pageReview.showStacked' : 'pageReview.showSideBySide')}
            onPress={toggleArrangement}
          />
          {onOpenMenu && (
            <IconButton icon={Ellipsis} label={t('pageReview.options')} onPress={onOpenMenu} />
          )}
        </>
      }
    />
  );
});
