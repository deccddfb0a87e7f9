import { useEffect, useEffectEvent, useState } from 'react';

import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { useUploads } from '../../../hooks/useUploads';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import type { PdfUpload } from '../../../services/upload';
import { CancelImportButton } from '../../chapter/CancelImportButton';
import { isInvalidFile, PdfFailure } from './PdfFailure';
import { PdfPasswordForm } from './PdfPasswordForm';
import { PdfProgress } from './PdfProgress';
import { PdfRangeStep } from './PdfRangeStep';

interface PdfUploadStepsProps {
  uploadId: string;
  /** Called when the upload has finished, or the learner leaves it running. */
  onLeave: () => void;
  /** Called just before the upload is removed. */
  onCancel: () => void;
}

/** Follows a queued PDF until its pages exist, asking for a password or a range on the way. */
export const PdfUploadSteps = ({ uploadId, onLeave, onCancel }: PdfUploadStepsProps) => {
  const { uploads } = useUserServices();
  const upload = useUploads().find((other): other is PdfUpload => other.id === uploadId);
  // Held in memory only, for as long as this screen is open.
  const [password, setPassword] = useState<string>();

  const isFinished = upload === undefined;
  const leaveScreen = useEffectEvent(onLeave);
  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  const cancelUpload = () => {
    onCancel();
    void uploads.removeUpload(uploadId);
  };

  const isChoosingRange =
    upload?.stage === 'needsRange' || (upload?.stage === 'needsPassword' && password !== undefined);

  const renderStep = (pdf: PdfUpload) => {
    if (pdf.failureCode) {
      return (
        <PdfFailure uploadId={uploadId} failureCode={pdf.failureCode} onDiscard={cancelUpload} />
      );
    }
    if (isChoosingRange) {
      return <PdfRangeStep uploadId={uploadId} password={password} />;
    }
    if (pdf.stage === 'needsPassword') {
      return <PdfPasswordForm upload={pdf} onRangeNeeded={setPassword} />;
    }
    return <PdfProgress upload={pdf} onLeave={onLeave} />;
  };

  // The failure of an invalid file has its own button that discards the upload.
  const cancelButton = upload && !isInvalidFile(upload.failureCode) && (
    <CancelImportButton
      message={t('chapter.cancelPdfMessage', { fileName: upload.fileName })}
      hasFailed={Boolean(upload.failureCode)}
      isInTitleBar
      onConfirm={cancelUpload}
    />
  );

  return (
    <Screen
      header={
        <TitleBar
          title={t(isChoosingRange ? 'import.pdf.choosePages' : 'import.pdf.submit')}
          subtitle={isChoosingRange || upload?.failureCode ? upload?.fileName : undefined}
          actions={cancelButton}
        />
      }
    >
      {upload && renderStep(upload)}
    </Screen>
  );
};
