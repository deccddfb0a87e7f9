import { ScrollView } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUploadProgress } from '../../../hooks/useUploads';
import { t } from '../../../i18n';
import type { PdfUpload } from '../../../services/upload';
import { layoutStyles } from '../layoutStyles';
import { PdfCard } from '../PdfCard';

interface PdfProgressProps {
  upload: PdfUpload;
  onLeave: () => void;
}

export const PdfProgress = ({ upload, onLeave }: PdfProgressProps) => {
  const isOnline = useIsOnline();
  const sentFraction = useUploadProgress(upload.id);
  const isUploaded = upload.stage === 'opening';
  const uploadStatus =
    sentFraction === undefined
      ? t('import.pdf.waiting')
      : t('import.pdf.uploading', { percent: Math.round(sentFraction * 100) });

  return (
    <>
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <PdfCard name={upload.fileName} byteCount={upload.file.byteCount}>
          <ProgressBar
            fraction={isUploaded ? 1 : (sentFraction ?? 0)}
            label={t('import.pdf.progress')}
          />
          <AppText variant="label">{isUploaded ? t('import.pdf.opening') : uploadStatus}</AppText>
        </PdfCard>
        <Notice message={t(isOnline ? 'import.pdf.background' : 'import.savedOffline')} />
      </ScrollView>
      <ActionBar>
        <Button
          label={t('import.pdf.goToChapter')}
          variant="secondary"
          onPress={onLeave}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};
