import { useMutation } from '@tanstack/react-query';

import { usePermission } from '../../../hooks/usePermission';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { ImportSource } from '../../../navigation/routes';
import { useUserServices } from '../../../services/appServices';
import { useDevice } from '../../../services/device';
import { IMPORT_LIMITS, type ImportDraft } from '../../../services/upload';

/** Opens the system's camera or picker, and adds what the learner chooses to `draft`. */
export const useFilePicker = (draft: ImportDraft) => {
  const device = useDevice();
  const userId = useUserServices().user.id;
  const { ensurePermission, permissionPrompt } = usePermission();

  /** Resolves to the reason when the file is refused. */
  const addPdf = async (): Promise<string | null> => {
    const pdf = await device.pdfPicker.pickPdf(userId);
    if (pdf && pdf.byteCount > IMPORT_LIMITS.maxPdfByteCount) {
      await device.files.removeFile(pdf.fileName);
      return getErrorMessage('pdf_too_large');
    }
    if (pdf) {
      draft.setPdf(pdf);
    }
    return null;
  };

  const addPhotos = async (source: 'camera' | 'photos'): Promise<null> => {
    if (!(await ensurePermission(source))) {
      return null;
    }
    if (source === 'camera') {
      await draft.capturePhoto(userId);
    } else {
      draft.addPhotos(await device.photos.pickPhotos(userId));
    }
    return null;
  };

  const picking = useMutation({
    mutationFn: (source: ImportSource) => (source === 'pdf' ? addPdf() : addPhotos(source)),
  });

  return {
    openPicker: (source: ImportSource) => {
      if (!picking.isPending) {
        picking.mutate(source);
      }
    },
    isPicking: picking.isPending && !permissionPrompt,
    pickError: picking.isError ? t('import.pickFailed') : picking.data,
    permissionPrompt,
  };
};
