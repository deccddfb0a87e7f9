import { createContext, useContext, useEffect, useId } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

export type PresentationLock = StoreApi<{ ownerId: string | null }>;

export const createPresentationLock = (): PresentationLock =>
  createStore<{ ownerId: string | null }>(() => ({ ownerId: null }));

export const PresentationLockContext = createContext(createPresentationLock());

const releaseLock = (lock: PresentationLock, modalId: string): void => {
  if (lock.getState().ownerId === modalId) {
    lock.setState({ ownerId: null });
  }
};

/**
 * iOS ignores a modal that is presented while a sibling is open or still closing, so siblings
 * share a lock. The caller presents while it holds the lock and releases it once hidden.
 */
export const usePresentationLock = (isRequested: boolean) => {
  const modalId = useId();
  const lock = useContext(PresentationLockContext);
  const ownerId = useStore(lock, state => state.ownerId);

  useEffect(() => {
    if (isRequested && lock.getState().ownerId === null) {
      lock.setState({ ownerId: modalId });
    }
  }, [isRequested, lock, modalId, ownerId]);

  useEffect(() => () => releaseLock(lock, modalId), [lock, modalId]);

  return { hasLock: ownerId === modalId, release: () => releaseLock(lock, modalId) };
};
