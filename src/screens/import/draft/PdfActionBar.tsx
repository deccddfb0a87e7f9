import { useMutation } from '@tanstack/react-query';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { StoredPdf } from '../../../services/device';
import type { ImportDraft } from '../../../services/upload';
import { layoutStyles } from '../layoutStyles';

interface PdfActionBarProps {
  draft: ImportDraft;
  pdf: StoredPdf;
  chapterId: string;
  onEnqueued: (uploadId: string) => void;
}

export const PdfActionBar = ({ draft, pdf, chapterId, onEnqueued }: PdfActionBarProps) => {
  const importing = useMutation({
    mutationFn: (isRangeRequested: boolean) =>
      draft.importPdf({ chapterId, pdf, isRangeRequested }),
    onSuccess: uploadId => onEnqueued(uploadId),
  });

  return (
    <ActionBar
      accessory={
        importing.isError && <Notice tone="error" message={getErrorMessage(importing.error)} />
      }
    >
      <Button
        label={t('import.pdf.choosePages')}
        variant="secondary"
        disabled={importing.isPending}
        onPress={() => importing.mutate(true)}
      />
      <Button
        label={t('import.pdf.submit')}
        disabled={importing.isPending}
        onPress={() => importing.mutate(false)}
        style={layoutStyles.fill}
      />
    </ActionBar>
  );
};
