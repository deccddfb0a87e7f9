import { useMutation } from '@tanstack/react-query';

import { showToast } from '../../components/Toast';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useUserServices } from '../../services/appServices';

/** Retries failed pages in order, and stops with a message at the first request that fails. */
export const useRetryPages = () => {
  const { pages } = useUserServices();
  return useMutation({
    mutationFn: async (pageIds: string[]) => {
      for (const pageId of pageIds) {
        await pages.retryPage(pageId);
      }
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
};
