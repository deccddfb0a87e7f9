import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { layoutStyles } from '../../../components/layoutStyles';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import type { AidType } from '../../../domain/memoryAid/aidText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme';
import { useApprovedPages } from '../../practice/parts/useApprovedPages';
import { SourceChooser } from './SourceChooser';
import type { AidGenerator } from './useAidGenerator';

const RunningJob = ({ generator }: { generator: AidGenerator }) => {
  const { colors } = useTheme();
  return (
    <>
      <EmptyState
        drawing="cards"
        icon={Sparkles}
        title={t('memoryAid.generate.running')}
        message={generator.choice.terms.join(' · ')}
      >
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
      </EmptyState>
      <ActionBar>
        <Button
          label={t('memoryAid.generate.stop')}
          icon={CircleStop}
          variant="secondary"
          onPress={generator.stopJob}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};

interface GeneratorViewProps {
  chapterId: string;
  type: AidType;
  generator: AidGenerator;
  /** Leaving for the Pages tab would discard the draft, so that action is hidden. */
  hasUnsavedDraft: boolean;
}

/** Takes the editor's place until there is a draft. Going back returns to the editor. */
export const GeneratorView = ({
  chapterId,
  type,
  generator,
  hasUnsavedDraft,
}: GeneratorViewProps) => {
  const pages = useApprovedPages(chapterId);
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const offersPagesTab = isOnline && !hasUnsavedDraft;
  // Navigation waits for the render in which `usePreventRemove` no longer blocks it.
  const [isLeavingForPages, setIsLeavingForPages] = useState(false);
  usePreventRemove(!isLeavingForPages, generator.closeGenerator);
  useEffect(() => {
    if (isLeavingForPages) {
      navigation.dispatch(StackActions.popTo('Chapter', { chapterId, tab: 'pages' }));
    }
  }, [isLeavingForPages, chapterId, navigation]);

  const renderStep = () => {
    if (generator.isRunning) {
      return <RunningJob generator={generator} />;
    }
    if (isOnline && pages.length > 0) {
      return <SourceChooser chapterId={chapterId} pages={pages} generator={generator} />;
    }
    return (
      <EmptyState
        drawing="cards"
        icon={isOnline ? Lock : WifiOff}
        title={t(isOnline ? 'errors.page_not_approved' : 'common.needsConnection')}
        message={t(`memoryAid.generate.${isOnline ? 'approvalMessage' : 'offlineMessage'}`)}
      >
        {offersPagesTab && (
          <Button label={t('tutor.goToPages')} onPress={() => setIsLeavingForPages(true)} />
        )}
        <Button
          label={t('memoryAid.generate.writeOwn')}
          variant={offersPagesTab ? 'plain' : 'primary'}
          onPress={generator.closeGenerator}
        />
      </EmptyState>
    );
  };

  const header = (
    <TitleBar
      title={t('memoryAid.generate.action')}
      subtitle={t(`memoryAid.types.${type}.name`)}
      onBack={generator.closeGenerator}
    />
  );
  return <Screen header={header}>{renderStep()}</Screen>;
};
