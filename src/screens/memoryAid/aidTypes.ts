import type { LucideIcon } from 'lucide-react-native';
import CaseUpper from 'lucide-react-native/icons/case-upper';
import Castle from 'lucide-react-native/icons/castle';
import Link2 from 'lucide-react-native/icons/link-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { AidType } from '../../domain/memoryAid/aidText';
import type { Tone } from '../../theme';

/** In display order. */
export const AID_TYPE_ICONS: Record<AidType, { icon: LucideIcon; tone: Tone }> = {
  mnemonic: { icon: CaseUpper, tone: 'highlight' },
  story: { icon: ScrollText, tone: 'orange' },
  association: { icon: Link2, tone: 'teal' },
  palace: { icon: Castle, tone: 'violet' },
};

export const AID_TYPES = Object.keys(AID_TYPE_ICONS) as AidType[];
