import { IconTile } from '../../../components/IconTile';
import type { PracticeMode } from '../../../domain/practice/practiceRules';
import { MODE_APPEARANCES } from '../modes';

export const ModeIcon = ({ mode, size }: { mode: PracticeMode; size?: number }) => (
  <IconTile {...MODE_APPEARANCES[mode]} size={size} />
);
