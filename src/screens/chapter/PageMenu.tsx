import { useNavigation } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { deferUntilVisible } from '../../components/ModalLayer/deferUntilVisible';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ChapterPage } from '../../store/chapterPages';
import { DeletePageDialog } from './DeletePageDialog';
import { MovePageSheet } from './MovePageSheet';
import { getFailureCause, getPageTitle } from './pagePresentation';
import { useOrganiseAction } from './useOrganiseAction';
import { useRetryPages } from './useRetryPages';

interface PageMenuProps {
  isVisible: boolean;
  /** May be undefined while the menu is hidden. */
  page: ChapterPage | undefined;
  /** Replaces the link to the screen that reorders pages. */
  moveActions?: MenuAction[];
  onClose: () => void;
}

export const PageMenu = deferUntilVisible(
  ({ isVisible, page, moveActions, onClose }: PageMenuProps) => {
    const navigation = useNavigation();
    const organiseAction = useOrganiseAction(page?.chapterId ?? '');
    const retry = useRetryPages();
    const [pageToMove, setPageToMove] = useState<ChapterPage | null>(null);
    const [pageToDelete, setPageToDelete] = useState<ChapterPage | null>(null);

    const listActions = (target: ChapterPage): MenuAction[] => {
      const { id: pageId, wasApproved } = target;
      const isFailed = target.status === 'failed';
      const isOnServer = !target.upload;
      const actions: (MenuAction | false)[] = [
        isFailed && {
          label: t('common.retry'),
          icon: RotateCw,
          onPress: () => retry.mutate([pageId]),
        },
        isFailed &&
          isOnServer && {
            label: t('chapter.typePage'),
            icon: Pencil,
            isImmediate: true,
            onPress: () => navigation.navigate('PageReview', { pageId }),
          },
        ...(moveActions ?? [organiseAction]),
        isOnServer && {
          label: t('chapter.movePage'),
          description: wasApproved ? getErrorMessage('page_move_after_approval') : undefined,
          icon: FolderInput,
          disabled: wasApproved,
          onPress: () => setPageToMove(target),
        },
        {
          label: t('chapter.deletePage'),
          icon: Trash2,
          isDestructive: true,
          onPress: () => setPageToDelete(target),
        },
      ];
      return actions.filter(action => action !== false);
    };

    return (
      <>
        <ActionMenu
          isVisible={isVisible}
          onClose={onClose}
          title={page ? getPageTitle(page) : ''}
          subtitle={page?.status === 'failed' ? getFailureCause(page) : page?.fileName}
          actions={page ? listActions(page) : []}
        />
        <MovePageSheet page={pageToMove} onClose={() => setPageToMove(null)} />
        <DeletePageDialog page={pageToDelete} onClose={() => setPageToDelete(null)} />
      </>
    );
  },
);
