export { alignToWords, alignWords } from './alignWords';
export * from './candidateChanges';
export * from './editHistory';
export * from './leftOutLines';
export * from './suggestions';
export * from './textSpans';
export * from './types';
export * from './vocabulary';
export * from './wordBoxes';
