import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import type { MenuAction } from '../../components/ActionMenu';
import { t } from '../../i18n';

/** The menu action that opens the screen that reorders a chapter's pages. */
export const useOrganiseAction = (chapterId: string): MenuAction => {
  const navigation = useNavigation();
  return {
    label: t('chapter.organisePages'),
    icon: ArrowDownUp,
    isImmediate: true,
    onPress: () => navigation.navigate('ReorderPages', { chapterId }),
  };
};
