import { skipToken, useQuery } from '@tanstack/react-query';
import { useUserServices } from '../../services/appServices';

/** A complete extraction, from the device when it has been fetched before. */
export const useExtraction = (extractionId: string | undefined) => {
  const { pageCache } = useUserServices();
  return useQuery({
    queryKey: ['extraction', extractionId],
    queryFn: extractionId ? () => pageCache.loadExtraction(extractionId) : skipToken,
    staleTime: Infinity,
  });
};
