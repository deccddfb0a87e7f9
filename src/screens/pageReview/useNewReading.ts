import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '../../components/Toast';
import { getUnsettledExtractionId } from '../../domain/proofreading';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import { useUploads } from '../../hooks/useUploads';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useUserServices } from '../../services/appServices';
import { useDevice } from '../../services/device';
import type { ChapterPage } from '../../store/chapterPages';
import type { Proofreader } from './useProofreader';

const useRetakePhoto = (page: ChapterPage) => {
  const { camera, files, resizer } = useDevice();
  const { uploads } = useUserServices();
  const userId = useSession().user?.id ?? '';
  const { ensurePermission, permissionPrompt } = usePermission();

  const { mutate } = useMutation({
    mutationFn: async () => {
      const photo = (await ensurePermission('camera')) && (await camera.capturePhoto(userId));
      if (photo) {
        const image = await resizer
          .compressImage(photo, 0)
          .finally(() => files.removeFile(photo.fileName));
        await uploads.enqueueRetake(page, image);
      }
    },
    onError: () => showToast({ message: t('pageReview.menu.retakeFailed') }),
  });
  return { retakePhoto: () => mutate(), permissionPrompt };
};

/** Re-run OCR and Retake, and the state of the reading that either starts. */
export const useNewReading = (page: ChapterPage, proofreader: Proofreader) => {
  const { pages } = useUserServices();
  const [isComparing, setIsComparing] = useState(false);
  const retake = useRetakePhoto(page);
  const retakeUpload = useUploads().find(
    upload => upload.kind === 'retake' && upload.pageId === page.id,
  );

  const rerun = useMutation({
    mutationFn: () => pages.rerunOcr(page.id),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });

  const rerunOcr = () => {
    // The server replaces text that was never saved; saving makes the result a candidate instead.
    if (page.hasText) {
      proofreader.saveText(proofreader.text);
    }
    rerun.mutate();
  };

  const unsettledId = getUnsettledExtractionId(page);
  const status = unsettledId && page.status !== 'failed' ? page.latestExtractionStatus : undefined;

  return {
    retakeUpload,
    isReading: rerun.isPending || status === 'pending',
    hasFailed: status === 'failed',
    candidateId: status === 'complete' ? unsettledId : undefined,
    isComparing,
    setIsComparing,
    rerunOcr,
    ...retake,
  };
};

export type NewReading = ReturnType<typeof useNewReading>;
