import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n';
import { MistakeList } from './MistakeList';
import { useMistakeGroups } from './useMistakeGroups';

export const ErrorsTab = ({ chapterId }: { chapterId: string }) => {
  const navigation = useNavigation();
  return (
    <MistakeList
      groups={useMistakeGroups().filter(group => group.chapterId === chapterId)}
      emptyAction={{
        label: t('practice.picker.practiseChapter'),
        onPress: () => navigation.navigate('Chapter', { chapterId, tab: 'practise' }),
      }}
    />
  );
};
