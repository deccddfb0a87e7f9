import { useEffect, useState } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Attempt } from '../../../hooks/usePractice';
import { getErrorCode, type AppErrorCode } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';

export type GradingStatus = 'grading' | 'offline' | 'stopped' | AppErrorCode;

/** Grades an attempt while it is shown. The grading queue takes over once it is not. */
export const useGrading = ({ id: attemptId, score }: Attempt) => {
  const { practice, grading } = useUserServices();
  const isOnline = useIsOnline();
  const [interruption, setInterruption] = useState<'stopped' | AppErrorCode>();
  const status: GradingStatus = isOnline ? (interruption ?? 'grading') : 'offline';
  const shouldGrade = score === null && status === 'grading';

  useEffect(() => grading.holdAttempt(attemptId), [grading, attemptId]);

  useEffect(() => {
    if (!shouldGrade) {
      return;
    }
    const controller = new AbortController();
    practice.gradeAttempt(attemptId, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) {
        setInterruption(getErrorCode(error));
      }
    });
    return () => controller.abort();
  }, [practice, attemptId, shouldGrade]);

  if (!isOnline && interruption) {
    // The offline message promises a grade on reconnection.
    setInterruption(undefined);
  }

  return {
    status,
    stopGrading: () => setInterruption('stopped'),
    retryGrading: () => setInterruption(undefined),
  };
};
