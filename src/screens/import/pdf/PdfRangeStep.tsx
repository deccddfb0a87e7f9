import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ErrorState';
import { SkeletonList } from '../../../components/Skeleton';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import { PdfRangePicker } from './PdfRangePicker';
import type { PdfAccess } from './usePdfPreview';

export const PdfRangeStep = (access: PdfAccess) => {
  const { t } = useTranslation();
  const { uploads } = useUserServices();
  const outline = useQuery({
    queryKey: ['pdfOutline', access.uploadId],
    queryFn: () => uploads.getPdfOutline(access.uploadId, access.password),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (outline.data) {
    return <PdfRangePicker access={access} pageLabels={outline.data.pageLabels} />;
  }
  return outline.isFetching ? (
    <SkeletonList />
  ) : (
    <ErrorState
      title={t('import.pdf.failed')}
      message={getErrorMessage(outline.error)}
      onRetry={outline.refetch}
    />
  );
};
