import { useIsMutating, useMutation } from '@tanstack/react-query';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { hideToast, showToast } from '../../../components/Toast';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { IMPORT_LIMITS, type ImportDraft } from '../../../services/upload';
import { layoutStyles } from '../layoutStyles';

const IMPORT_MUTATION_KEY = ['importPhotos'];

/** Also true for an import that an earlier visit to the screen started. */
export const useIsImportingPhotos = () => useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;

interface PhotoActionBarProps {
  draft: ImportDraft;
  photoCount: number;
  chapterId: string;
  onImported: () => void;
}

export const PhotoActionBar = ({
  draft,
  photoCount,
  chapterId,
  onImported,
}: PhotoActionBarProps) => {
  const isImporting = useIsImportingPhotos();
  const limit = IMPORT_LIMITS.maxImageCount;
  const postponedCount = photoCount - limit;

  const importing = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: () => draft.importPhotos(chapterId),
    onMutate: hideToast,
    onSuccess: count => {
      if (count === 0) {
        return;
      }
      if (draft.state.getState().photos.length > 0) {
        showToast({ message: t('import.photos.submitted', { count }) });
      } else {
        onImported();
      }
    },
  });

  return (
    <ActionBar
      accessory={
        <>
          {postponedCount > 0 && (
            <Notice
              tone="warning"
              message={t('import.photos.overLimit', { count: postponedCount, limit })}
            />
          )}
          {importing.isError && <Notice tone="error" message={getErrorMessage(importing.error)} />}
        </>
      }
    >
      <Button
        label={
          postponedCount > 0
            ? t('import.photos.submitAndContinue')
            : t('import.photos.submit', { count: photoCount })
        }
        isLoading={isImporting}
        onPress={importing.mutate}
        style={layoutStyles.fill}
      />
    </ActionBar>
  );
};
