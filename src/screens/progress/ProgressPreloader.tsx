import { useProgress } from '../../hooks/useReview';

/** Computes the statistics, which read every attempt, ahead of the Progress tab. */
export const ProgressPreloader = () => {
  useProgress();
  return null;
};
