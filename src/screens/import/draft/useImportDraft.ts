import { useQuery } from '@tanstack/react-query';

import { useUserServices } from '../../../services/appServices';
import { useDevice } from '../../../services/device';
import { ImportDraft } from './ImportDraft';

/** Returns the session's one draft, once it is read. The query cache holds it until sign-out. */
export const useImportDraft = (): ImportDraft | undefined => {
  const device = useDevice();
  const { storage, uploads, user } = useUserServices();
  return useQuery({
    queryKey: ['importDraft', user.id],
    queryFn: () => ImportDraft.open({ device, storage: storage.drafts, uploads }),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
};
