import { useQuery } from '@tanstack/react-query';

import { readData } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';

/** The most that one request may name. */
const BATCH_SIZE = 12;
const UNUSED_BATCH_LIFETIME_MS = 60_000;

export interface PdfAccess {
  uploadId: string;
  password: string | undefined;
}

/** Pages of one batch share a request, which is aborted once none of them is rendered. */
export const usePdfPreview = (
  { uploadId, password }: PdfAccess,
  pageIndex: number,
  pageCount: number,
) => {
  const { api } = useUserServices();
  const firstIndex = pageIndex - (pageIndex % BATCH_SIZE);
  const batchSize = Math.min(BATCH_SIZE, pageCount - firstIndex);
  return useQuery({
    queryKey: ['pdfPreviews', uploadId, firstIndex],
    queryFn: ({ signal }) => {
      const pageIndexes = Array.from({ length: batchSize }, (_, offset) => firstIndex + offset);
      const params = { path: { id: uploadId } };
      return readData(
        api.POST('/imports/{id}/previews', { params, body: { password, pageIndexes }, signal }),
      );
    },
    select: previews => {
      const preview = previews.find(other => other.pageIndex === pageIndex);
      return preview && `data:image/jpeg;base64,${preview.jpeg}`;
    },
    staleTime: Infinity,
    gcTime: UNUSED_BATCH_LIFETIME_MS,
  });
};
