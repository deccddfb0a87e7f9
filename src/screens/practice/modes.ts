import type { LucideIcon } from 'lucide-react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Presentation from 'lucide-react-native/icons/presentation';
import Quote from 'lucide-react-native/icons/quote';
import Shapes from 'lucide-react-native/icons/shapes';

import { Keyboard } from '../../components/singlePathIcons';
import type { PracticeMode } from '../../domain/practice/practiceRules';
import type { Tone } from '../../theme';

/** In display order. A mode's name is `practice.modes.<mode>.name`. */
export const MODE_APPEARANCES: Record<PracticeMode, { icon: LucideIcon; tone: Tone }> = {
  exact: { icon: Quote, tone: 'highlight' },
  typing: { icon: Keyboard, tone: 'info' },
  speaking: { icon: Mic, tone: 'error' },
  writing: { icon: PenLine, tone: 'success' },
  drawing: { icon: Shapes, tone: 'violet' },
  teaching: { icon: Presentation, tone: 'orange' },
  quiz: { icon: ListChecks, tone: 'teal' },
  apply: { icon: Lightbulb, tone: 'warning' },
};

export const PRACTICE_MODES = Object.keys(MODE_APPEARANCES) as PracticeMode[];
