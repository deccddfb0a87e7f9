import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { FileText } from '../../components/singlePathIcons';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUploadProgress } from '../../hooks/useUploads';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useUserServices } from '../../services/appServices';
import type { PdfUpload } from '../../services/upload';
import { spacing } from '../../theme';
import { CancelImportButton } from './CancelImportButton';

const STAGE_LABEL_KEYS = {
  uploading: 'chapter.pdfUploading',
  opening: 'chapter.pdfOpening',
  needsPassword: 'chapter.pdfNeedsPassword',
  needsRange: 'chapter.pdfNeedsRange',
} as const;

/** A PDF that has no pages yet: it is uploading, has failed, or waits for a password or a range. */
export const PdfUploadCard = ({ upload }: { upload: PdfUpload }) => {
  const { id, chapterId, fileName, stage, failureCode } = upload;
  const navigation = useNavigation();
  const { pages, uploads } = useUserServices();
  const isOnline = useIsOnline();
  const uploadFraction = useUploadProgress(id) ?? 0;
  const needsInput = stage === 'needsPassword' || stage === 'needsRange';
  const stageLabel = t(isOnline || needsInput ? STAGE_LABEL_KEYS[stage] : 'chapter.importWaiting');

  const renderFooter = () => {
    if (failureCode) {
      return (
        <Button
          size="compact"
          variant="secondary"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => uploads.retryUpload(id)}
        />
      );
    }
    if (needsInput) {
      return (
        <Button
          size="compact"
          variant="accent"
          label={t(stage === 'needsPassword' ? 'chapter.enterPassword' : 'chapter.choosePages')}
          onPress={() => navigation.navigate('Import', { chapterId, uploadId: id })}
        />
      );
    }
    return (
      <ProgressBar
        label={t('chapter.uploadProgress')}
        fraction={stage === 'opening' ? 1 : uploadFraction}
        color="info"
      />
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile
          icon={stage === 'needsPassword' ? Lock : FileText}
          tone={failureCode ? 'error' : 'highlight'}
        />
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText
            variant="caption"
            color={failureCode ? 'error' : 'textSecondary'}
            aria-live="polite"
          >
            {failureCode ? getErrorMessage(failureCode) : stageLabel}
          </AppText>
        </View>
        <CancelImportButton
          message={t('chapter.cancelPdfMessage', { fileName })}
          hasFailed={Boolean(failureCode)}
          onConfirm={() => pages.cancelImport(id)}
        />
      </View>
      {renderFooter()}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
