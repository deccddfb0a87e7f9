import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AidType } from '../domain/memoryAid/aidText';
import type { PracticeMode } from '../domain/practice/practiceRules';
import type { ChapterTabName } from '../screens/chapter/chapterTabs';

export type SignedOutParamList = {
  Welcome: undefined;
  EmailAddress: undefined;
  EmailCode: { email: string };
};

export type TabParamList = {
  Library: undefined;
  Review: undefined;
  Progress: undefined;
};

export type ImportSource = 'camera' | 'photos' | 'pdf';

export type SignedInParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Settings: undefined;
  ErrorNotebook: undefined;
  Mistakes: { itemId: string };
  Book: { bookId: string };
  Chapter: { chapterId: string; tab?: ChapterTabName };
  ReorderPages: { chapterId: string };
  /** Runs `itemIds` in order, in rounds. `mode` is the input to prefer where an item has several. */
  PracticeSession: { itemIds: string[]; mode?: PracticeMode; title?: string };
  RecallPassage: { chapterId: string; pageIds: string[] };
  PracticeItems: { chapterId: string };
  /** Without `itemId` it writes a new item, starting from `mode` and `pageId`. */
  PracticeItemEditor: { chapterId: string; itemId?: string; mode?: PracticeMode; pageId?: string };
  MemoryAid: { aidId: string };
  /** Without `aidId` it writes a new aid. */
  MemoryAidEditor: { chapterId: string; type: AidType; aidId?: string };
  PalaceWalk: { aidId: string };
  Import:
    { bookId?: string; chapterId?: string; source?: ImportSource; uploadId?: string } | undefined;
  /** `matchStart` and `matchEnd` are UTF-16 offsets into the page's text. */
  PageReview: { pageId: string; matchStart?: number; matchEnd?: number };
  /** `quotes` are substrings of the page's text to highlight on its image, the main one first. */
  Source: { pageId: string; quotes: string[] };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = NativeStackScreenProps<
  SignedOutParamList,
  Name
>;

export type SignedInScreenProps<Name extends keyof SignedInParamList> = NativeStackScreenProps<
  SignedInParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInParamList {}
  }
}
