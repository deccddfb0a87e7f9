import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../../hooks/useIsOnline';
import { readData } from '../../services/api';
import { useUserServices } from '../../services/appServices';
import type { PageSelection } from '../../store/chapterPages';

export const useSuggestedQuestions = (chapterId: string, { chosen, chosenIds }: PageSelection) => {
  const { api, sync } = useUserServices();
  const isOnline = useIsOnline();
  const pageVersions = chosen.map(page => `${page.id} ${page.changeSequence}`);
  return useQuery({
    queryKey: ['tutorSuggestions', chapterId, pageVersions],
    queryFn: async () => {
      await sync.waitForOutbox();
      const body = { chapterId, pageIds: chosenIds };
      return (await readData(api.POST('/tutor/suggestions', { body }))).questions;
    },
    enabled: isOnline,
    staleTime: Infinity,
  });
};
