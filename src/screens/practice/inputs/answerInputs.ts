import { listInputModes, type PracticeMode } from '../../../domain/practice/practiceRules';
import { DrawingInput } from '../canvas/DrawingInput';
import { HandwritingInput } from '../canvas/HandwritingInput';
import { SketchAttachment } from '../canvas/SketchAttachment';
import { SpeakingInput } from '../speaking/SpeakingInput';
import { QuizInput } from './QuizInput';
import { TextAnswerInput } from './TextAnswerInput';
import type { AnswerInputDefinition } from './types';

export const ANSWER_INPUTS: Record<PracticeMode, AnswerInputDefinition> = {
  exact: { Input: TextAnswerInput, worksOffline: true },
  typing: { Input: TextAnswerInput, worksOffline: true },
  speaking: { Input: SpeakingInput, worksOffline: true },
  writing: { Input: HandwritingInput, worksOffline: false },
  drawing: { Input: DrawingInput, worksOffline: false, Attachment: SketchAttachment },
  teaching: { Input: TextAnswerInput, worksOffline: false },
  quiz: { Input: QuizInput, worksOffline: true },
  apply: { Input: TextAnswerInput, worksOffline: false },
};

export const isInputAvailable = (mode: PracticeMode, isOnline: boolean): boolean =>
  isOnline || ANSWER_INPUTS[mode].worksOffline;

export const listAvailableInputs = (itemMode: PracticeMode, isOnline: boolean): PracticeMode[] =>
  listInputModes(itemMode).filter(mode => isInputAvailable(mode, isOnline));
