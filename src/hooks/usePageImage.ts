import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Image } from 'react-native';
import type { PageImage } from '../components/PageViewer';
import { useDevice } from '../services/device';
import { getMediaPath } from '../services/media';
import type { ChapterPage } from '../store/chapterPages';
import { useExtraction } from './queries/useExtraction';
import { useMediaUri } from './queries/useMediaUri';
import { useStableCallback } from './useStableCallback';

type PageImageSource = Pick<ChapterPage, 'extractionId' | 'imageKey' | 'rotation' | 'upload'>;

const readImageSize = (uri: string) =>
  new Promise<{ width: number; height: number }>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );

/** A page's image for `PageViewer`, and its extraction. Each is null until it has loaded. */
export const usePageImage = ({ extractionId, imageKey, rotation, upload }: PageImageSource) => {
  const { files } = useDevice();
  const extractionQuery = useExtraction(extractionId);
  const extraction = extractionQuery.data ?? null;
  const isExtractionLoading = extractionQuery.isLoading;

  // After a retake is accepted offline, only the extraction names the new image.
  const mediaKey = extraction?.imageKey ?? imageKey;
  const mediaQuery = useMediaUri(mediaKey && getMediaPath(mediaKey));
  const uri = upload ? files.getFileUri(upload.file.fileName) : mediaQuery.data;

  const sizeQuery = useQuery({
    queryKey: ['imageSize', uri],
    queryFn: uri && !extraction && !isExtractionLoading ? () => readImageSize(uri) : skipToken,
    staleTime: Infinity,
  });
  const width = extraction?.imageWidth ?? sizeQuery.data?.width;
  const height = extraction?.imageHeight ?? sizeQuery.data?.height;

  const image = useMemo(
    (): PageImage | null => (uri && width && height ? { uri, width, height, rotation } : null),
    [uri, width, height, rotation],
  );
  const queries = [extractionQuery, mediaQuery, sizeQuery];
  const failedQueries = queries.filter(query => query.isError);
  const isLoading = queries.some(query => query.isLoading);
  const error = failedQueries[0]?.error ?? null;
  const retry = useStableCallback(() => failedQueries.forEach(query => query.refetch()));

  return useMemo(
    () => ({ image, extraction, isExtractionLoading, isLoading, error, retry }),
    [image, extraction, isExtractionLoading, isLoading, error, retry],
  );
};

export type PageImageState = ReturnType<typeof usePageImage>;
