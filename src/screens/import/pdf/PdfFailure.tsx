import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { AppErrorCode } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';

/** Sending the same file again would fail in the same way. */
const INVALID_FILE_CODES: AppErrorCode[] = [
  'file_missing',
  'pdf_corrupt',
  'pdf_too_large',
  'pdf_type_unsupported',
];

export const isInvalidFile = (failureCode?: AppErrorCode): boolean =>
  failureCode !== undefined && INVALID_FILE_CODES.includes(failureCode);

interface PdfFailureProps {
  uploadId: string;
  failureCode: AppErrorCode;
  onDiscard: () => void;
}

export const PdfFailure = ({ uploadId, failureCode, onDiscard }: PdfFailureProps) => {
  const { uploads } = useUserServices();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('import.pdf.failed')}
      message={getErrorMessage(failureCode)}
    >
      {isInvalidFile(failureCode) ? (
        <Button label={t('import.pdf.chooseAnother')} onPress={onDiscard} />
      ) : (
        <Button label={t('common.retry')} onPress={() => uploads.retryUpload(uploadId)} />
      )}
    </EmptyState>
  );
};
