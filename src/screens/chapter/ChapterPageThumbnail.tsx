import type { ComponentProps } from 'react';

import { PageThumbnail } from '../../components/PageThumbnail';
import { useMediaUri } from '../../hooks/queries/useMediaUri';
import { useDevice } from '../../services/device';
import { getMediaPath } from '../../services/media';
import type { ChapterPage } from '../../store/chapterPages';

interface ChapterPageThumbnailProps extends Omit<
  ComponentProps<typeof PageThumbnail>,
  'uri' | 'rotation'
> {
  page: ChapterPage;
}

/** Shows the server's thumbnail, or the device's photo while that is uploading. */
export const ChapterPageThumbnail = ({ page, ...thumbnailProps }: ChapterPageThumbnailProps) => {
  const { files } = useDevice();
  const serverUri = useMediaUri(page.thumbKey && getMediaPath(page.thumbKey)).data;
  const uri = page.upload ? files.getFileUri(page.upload.file.fileName) : serverUri;
  return <PageThumbnail {...thumbnailProps} uri={uri} rotation={page.rotation} />;
};
