import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Hash from 'lucide-react-native/icons/hash';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { PermissionDialog } from '../../../components/PermissionDialog';
import { TitleSheet } from '../../../components/TitleSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import type { ChapterPage } from '../../../store/chapterPages';
import { DeletePageDialog } from '../../chapter/DeletePageDialog';
import { MovePageSheet } from '../../chapter/MovePageSheet';
import { getPageTitle } from '../../chapter/pagePresentation';
import { useOrganiseAction } from '../../chapter/useOrganiseAction';
import type { NewReading } from '../useNewReading';

/** The API's limit on `PageLabel`. */
const MAX_PAGE_LABEL_LENGTH = 20;

interface PageOptionsProps {
  isVisible: boolean;
  page: ChapterPage;
  newReading: NewReading;
  onClose: () => void;
}

export const PageOptions = ({ isVisible, page, newReading, onClose }: PageOptionsProps) => {
  const navigation = useNavigation();
  const { pages } = useUserServices();
  const organiseAction = useOrganiseAction(page.chapterId);
  const isOnline = useIsOnline();
  const [followUp, setFollowUp] = useState<'pageNumber' | 'move' | 'delete' | null>(null);
  const closeFollowUp = () => setFollowUp(null);

  const actions: MenuAction[] = [
    {
      label: t('pageReview.menu.pageNumber'),
      icon: Hash,
      onPress: () => setFollowUp('pageNumber'),
    },
    {
      label: t('pageReview.menu.rotate'),
      icon: RotateCwSquare,
      onPress: () => pages.updatePage(page.id, { rotation: (page.rotation + 90) % 360 }),
    },
    {
      label: t('pageReview.menu.rerun'),
      description: isOnline ? undefined : t('common.needsConnection'),
      icon: ScanText,
      disabled: !isOnline || newReading.isReading,
      onPress: newReading.rerunOcr,
    },
    { label: t('pageReview.menu.retake'), icon: Camera, onPress: newReading.retakePhoto },
    organiseAction,
    {
      label: t('chapter.movePage'),
      description: page.wasApproved ? getErrorMessage('page_move_after_approval') : undefined,
      icon: FolderInput,
      disabled: page.wasApproved,
      onPress: () => setFollowUp('move'),
    },
    {
      label: t('chapter.deletePage'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => setFollowUp('delete'),
    },
  ];

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        onClose={onClose}
        title={getPageTitle(page)}
        subtitle={page.fileName}
        actions={actions}
      />
      <TitleSheet
        isVisible={followUp === 'pageNumber'}
        onClose={closeFollowUp}
        title={t('pageReview.menu.pageNumber')}
        label={t('pageReview.menu.pageNumberField')}
        initialValue={page.displayLabel}
        maxLength={MAX_PAGE_LABEL_LENGTH}
        submitLabel={t('common.save')}
        onSubmit={pageLabel => pages.updatePage(page.id, { pageLabel })}
      />
      <PermissionDialog prompt={newReading.permissionPrompt} />
      <MovePageSheet page={followUp === 'move' ? page : null} onClose={closeFollowUp} />
      <DeletePageDialog
        page={followUp === 'delete' ? page : null}
        onClose={closeFollowUp}
        onDeleted={navigation.goBack}
      />
    </>
  );
};
