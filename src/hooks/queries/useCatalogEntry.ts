import { skipToken, useQuery } from '@tanstack/react-query';

import { readData } from '../../services/api';
import { useUserServices } from '../../services/appServices';

/** Looks a valid ISBN up in the server's catalogue; idle while `isbn` is undefined. */
export const useCatalogEntry = (isbn: string | undefined) => {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['catalogEntry', isbn],
    queryFn: isbn
      ? () => readData(api.GET('/books/lookup', { params: { query: { isbn } } }))
      : skipToken,
    staleTime: Infinity,
  });
};
