import { IconTile } from '../../../components/IconTile';
import type { PracticeMode } from '../../../domain/practice/practiceRules';
import { modeAppearances } from '../modes';

export const ModeIcon = ({ mode, size }: { mode: PracticeMode; size?: number }) => (
  <IconTile {...modeAppearances[mode]} size={size} />
);
