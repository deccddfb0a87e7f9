import { MIN_PASSING_SCORE } from '../../../domain/practice/practiceRules';

const LOWEST_BAND = { minScore: 0, verdict: 'poor', tone: 'error' } as const;

const SCORE_BANDS = [
  { minScore: 100, verdict: 'perfect', tone: 'success' },
  { minScore: 85, verdict: 'good', tone: 'success' },
  { minScore: MIN_PASSING_SCORE, verdict: 'close', tone: 'success' },
  { minScore: 40, verdict: 'partial', tone: 'warning' },
] as const;

export const getScoreBand = (score: number) =>
  SCORE_BANDS.find(band => score >= band.minScore) ?? LOWEST_BAND;
