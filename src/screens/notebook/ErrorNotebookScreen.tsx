import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ChapterFilter } from './ChapterFilter';
import { MistakeList } from './MistakeList';
import { useMistakeGroups } from './useMistakeGroups';

export const ErrorNotebookScreen = ({ navigation }: SignedInScreenProps<'ErrorNotebook'>) => {
  const groups = useMistakeGroups();
  const [chapterId, setChapterId] = useState<string>();

  return (
    <Screen header={<TitleBar title={t('notebook.title')} />}>
      {groups.length > 0 && (
        <View style={styles.filter}>
          <ChapterFilter groups={groups} chapterId={chapterId} onChange={setChapterId} />
        </View>
      )}
      <MistakeList
        groups={groups.filter(group => !chapterId || group.chapterId === chapterId)}
        emptyAction={{
          label: t('review.openLibrary'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ filter: { paddingHorizontal: spacing.lg } });
