import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { showToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services/appServices';
import { DraftEditor } from './draft/DraftEditor';
import { PdfUploadSteps } from './pdf/PdfUploadSteps';

export const ImportScreen = ({ navigation, route }: SignedInScreenProps<'Import'>) => {
  const { importDraft } = useUserServices();
  const isOnline = useIsOnline();
  const { chapterId, uploadId } = route.params ?? {};

  // An import can finish after the learner has gone back, and must not move them then.
  const showChapter = (targetChapterId: string) => {
    if (navigation.isFocused()) {
      navigation.popTo('Chapter', { chapterId: targetChapterId });
    }
  };

  const finishImport = (targetChapterId: string) => {
    if (!isOnline) {
      showToast({ message: t('import.savedOffline') });
    }
    showChapter(targetChapterId);
  };

  const followPdfUpload = (targetChapterId: string, newUploadId: string) =>
    isOnline
      ? navigation.setParams({ chapterId: targetChapterId, uploadId: newUploadId })
      : finishImport(targetChapterId);

  if (chapterId && uploadId) {
    return (
      <PdfUploadSteps
        uploadId={uploadId}
        onLeave={() => showChapter(chapterId)}
        onCancel={() => navigation.setParams({ uploadId: undefined, source: 'pdf' })}
      />
    );
  }

  return (
    <Screen header={<TitleBar title={t('import.title')} />}>
      <DraftEditor
        draft={importDraft}
        origin={route.params ?? {}}
        onPhotosImported={finishImport}
        onPdfEnqueued={followPdfUpload}
      />
    </Screen>
  );
};
