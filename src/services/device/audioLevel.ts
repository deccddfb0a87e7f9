/** A quiet room, relative to full scale. */
const SILENCE_DECIBELS = -55;

export const convertDecibelsToLevel = (decibels: number): number =>
  Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
