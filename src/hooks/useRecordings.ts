import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { readData } from '../services/api';
import { useUserServices } from '../services/appServices';

export const useRecordings = () =>
  useStore(useUserServices().recordings.state, state => state.recordings);

/** True unless the server has said otherwise, so that recording also works offline. */
export const useIsSpeechAvailable = (): boolean => {
  const { api } = useUserServices();
  const { data } = useQuery({
    queryKey: ['speechStatus'],
    queryFn: () => readData(api.GET('/transcribe/status')),
    staleTime: 0,
  });
  return data?.isAvailable ?? true;
};
