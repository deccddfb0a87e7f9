import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import { MemoryAidsTab } from '../memoryAid/list/MemoryAidsTab';
import { ErrorsTab } from '../notebook/ErrorsTab';
import { PractiseTab } from '../practice/picker/PractiseTab';
import { ExplainTab } from '../tutor/ExplainTab';
import { PagesTab } from './PagesTab';

interface ChapterTab {
  labelKey: ParseKeys;
  /** Fills the screen below the tabs, and may end with an `ActionBar`. */
  Content: ComponentType<{ chapterId: string }>;
}

/** In display order. */
export const CHAPTER_TABS = {
  pages: { labelKey: 'chapter.pagesTab', Content: PagesTab },
  explain: { labelKey: 'tutor.tab', Content: ExplainTab },
  practise: { labelKey: 'practice.tab', Content: PractiseTab },
  memoryAids: { labelKey: 'memoryAid.tab', Content: MemoryAidsTab },
  errors: { labelKey: 'notebook.tab', Content: ErrorsTab },
} as const satisfies Record<string, ChapterTab>;

export type ChapterTabName = keyof typeof CHAPTER_TABS;
