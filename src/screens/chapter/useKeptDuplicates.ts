import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useUserServices } from '../../services/appServices';

/** The keys of the duplicate pairs that the learner chose to keep, remembered on this device. */
export const useKeptDuplicates = (chapterId: string) => {
  const { drafts } = useUserServices().storage;
  const queryClient = useQueryClient();
  const storageKey = `keptDuplicates/${chapterId}`;
  const { data: keptKeys } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await drafts.readValue<string[]>(storageKey)) ?? [],
    staleTime: Infinity,
  });

  const keepPair = (pairKey: string): Promise<void> => {
    const nextKeys = [...(keptKeys ?? []), pairKey];
    queryClient.setQueryData([storageKey], nextKeys);
    return drafts.writeValue(storageKey, nextKeys);
  };

  return { keptKeys, keepPair };
};
