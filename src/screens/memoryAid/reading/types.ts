import type { AidText } from '../../../domain/memoryAid/aidText';

export interface AidViewProps {
  text: AidText;
  /** Hides each answer until it is tapped. */
  isTesting: boolean;
}
