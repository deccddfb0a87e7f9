import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { layoutStyles } from '../../../components/layoutStyles';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRecord } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import type { SignedInScreenProps } from '../../../navigation/routes';
import { useLeaveWhenDeleted } from '../../../navigation/useLeaveWhenDeleted';
import { useUserServices } from '../../../services/appServices';
import { GeneratorView } from '../generate/GeneratorView';
import { useAidGenerator } from '../generate/useAidGenerator';
import { DeleteAidButton } from '../parts/DeleteAidButton';
import { getAidTitle } from '../useMemoryAid';
import { EditorHeader } from './EditorHeader';
import { RowList } from './RowList';
import { useAidEditor } from './useAidEditor';

/** With `aidId`, the aid's text must be loaded, as it is behind its reading view. */
export const MemoryAidEditorScreen = ({
  navigation,
  route,
}: SignedInScreenProps<'MemoryAidEditor'>) => {
  const { chapterId, type, aidId = '' } = route.params;
  const storedText = useUserServices().records.getDetail('memoryAids', aidId);
  const editor = useAidEditor(chapterId, type, storedText && { id: aidId, text: storedText });
  const generator = useAidGenerator(chapterId, editor);
  const chapter = useRecord('chapters', chapterId);
  const isOnline = useIsOnline();
  // Navigation waits for the render in which `DiscardGuard` no longer blocks it.
  const [exitReason, setExitReason] = useState<'saved' | 'deleted'>();
  const { saved, isUnsavedDraft } = editor;
  const savedId = saved?.id;
  useLeaveWhenDeleted(!chapter || exitReason === 'deleted');
  useEffect(() => {
    if (exitReason === 'saved' && savedId) {
      navigation.popTo('MemoryAid', { aidId: savedId });
    }
  }, [exitReason, savedId, navigation]);

  if (!chapter) {
    return null;
  }
  if (generator.isOpen) {
    return (
      <GeneratorView
        chapterId={chapterId}
        type={type}
        generator={generator}
        hasUnsavedDraft={isUnsavedDraft}
      />
    );
  }

  const saveAndLeave = () => {
    editor.saveForm();
    setExitReason('saved');
  };

  const deleteButton = saved && (
    <DeleteAidButton
      aidId={saved.id}
      title={getAidTitle({ type, title: saved.text.title })}
      onDeleted={() => setExitReason('deleted')}
    />
  );
  const offlineNote = !isOnline && (
    <AppText variant="caption" color="textSecondary">
      {t('memoryAid.generate.offlineNote')}
    </AppText>
  );
  const typeName = t(`memoryAid.types.${type}.name`);

  return (
    <Screen header={<TitleBar title={typeName} subtitle={chapter.title} actions={deleteButton} />}>
      <RowList
        editor={editor}
        header={<EditorHeader editor={editor} onChangeTerms={generator.openChoices} />}
      />
      <ActionBar accessory={offlineNote}>
        <Button
          label={t(isUnsavedDraft ? 'memoryAid.generate.again' : 'memoryAid.generate.action')}
          accessibilityLabel={isUnsavedDraft ? t('memoryAid.generate.againLabel') : undefined}
          icon={isUnsavedDraft ? RefreshCw : Sparkles}
          variant="secondary"
          disabled={!isOnline}
          onPress={isUnsavedDraft ? generator.startJob : generator.openChoices}
        />
        <Button
          label={t('common.save')}
          disabled={!saved && !isUnsavedDraft}
          onPress={saveAndLeave}
          style={layoutStyles.fill}
        />
      </ActionBar>
      <DiscardGuard hasChanges={isUnsavedDraft && !exitReason} />
    </Screen>
  );
};
