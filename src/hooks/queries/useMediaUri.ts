import { skipToken, useQuery } from '@tanstack/react-query';
import { useUserServices } from '../../services/appServices';

/** A local URI for one of the API's images: a book's `coverUrl`, or `getMediaPath(key)`. */
export const useMediaUri = (path: string | undefined) => {
  const { media } = useUserServices();
  return useQuery({
    queryKey: ['media', path],
    queryFn: path ? () => media.loadMedia(path) : skipToken,
    staleTime: Infinity,
  });
};
