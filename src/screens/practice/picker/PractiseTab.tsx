import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { Preload } from '../../../components/Preload';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useChapterPages } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { getPageSelection } from '../../../store/chapterPages';
import { spacing } from '../../../theme';
import { PageChoiceSheet } from '../../tutor/sheets/PageChoiceSheet';
import { ErrorScope } from './ErrorScope';
import { PageScope } from './PageScope';
import { PracticePreloader } from './PracticePreloader';

const SCOPES = ['chapter', 'pages', 'errors'] as const;

type Scope = (typeof SCOPES)[number];

export const PractiseTab = ({ chapterId }: { chapterId: string }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [scope, setScope] = useState<Scope>('chapter');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [isChoosingPages, setIsChoosingPages] = useState(false);
  const selection = getPageSelection(useChapterPages(chapterId), chosenIds);
  const { approved, chosen } = selection;

  const changeScope = (nextScope: Scope) => {
    setScope(nextScope);
    setIsChoosingPages(nextScope === 'pages');
  };

  if (approved.length === 0) {
    return (
      <EmptyState
        drawing="cards"
        icon={Lock}
        title={t('practice.picker.needsApproval')}
        message={t('practice.picker.needsApprovalMessage')}
        bottomInset={insets.bottom}
      >
        <Button
          label={t('practice.picker.goToPages')}
          onPress={() => navigation.navigate('Chapter', { chapterId, tab: 'pages' })}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollView
      contentContainerStyle={[
        layoutStyles.content,
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <SegmentedControl
        label={t('practice.picker.scope')}
        options={SCOPES.map(value => ({ value, label: t(`practice.picker.scopes.${value}`) }))}
        value={scope}
        onChange={changeScope}
      />
      {scope === 'pages' && (
        <Notice
          tone="highlight"
          icon={Files}
          message={t('practice.picker.chosenPages', {
            count: chosen.length,
            labels: chosen.map(page => page.displayLabel).join(', '),
          })}
          action={{
            label: t('practice.picker.changePages'),
            onPress: () => setIsChoosingPages(true),
          }}
        />
      )}
      {scope === 'errors' ? (
        <ErrorScope
          chapterId={chapterId}
          pageIds={approved.map(page => page.id)}
          onChooseChapter={() => changeScope('chapter')}
        />
      ) : (
        <PageScope chapterId={chapterId} pages={scope === 'pages' ? chosen : approved} />
      )}
      <PageChoiceSheet
        pages={selection}
        isVisible={isChoosingPages}
        onChoose={setChosenIds}
        onClose={() => setIsChoosingPages(false)}
      />
      <Preload>
        <PracticePreloader chapterId={chapterId} pages={approved} />
      </Preload>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
