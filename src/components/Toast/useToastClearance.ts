import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

interface Clearance {
  height: number;
}

const useClearanceStore = create<{ clearances: Clearance[] }>(() => ({ clearances: [] }));

/** Keeps toasts out of the bottom `height` points of the window while the screen has the focus. */
export const useToastClearance = (height: number): void =>
  useFocusEffect(
    useCallback(() => {
      const clearance = { height };
      useClearanceStore.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
      return () =>
        useClearanceStore.setState(({ clearances }) => ({
          clearances: clearances.filter(other => other !== clearance),
        }));
    }, [height]),
  );

export const useMaxToastClearance = (): number =>
  useClearanceStore(({ clearances }) => Math.max(0, ...clearances.map(({ height }) => height)));
