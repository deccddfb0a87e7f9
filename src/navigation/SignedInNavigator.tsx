import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { hideToastWithAction } from '../components/Toast';
import { BookScreen } from '../screens/book/BookScreen';
import { ChapterScreen } from '../screens/chapter/ChapterScreen';
import { ReorderPagesScreen } from '../screens/chapter/ReorderPagesScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { MemoryAidEditorScreen } from '../screens/memoryAid/editor/MemoryAidEditorScreen';
import { MemoryAidScreen } from '../screens/memoryAid/reading/MemoryAidScreen';
import { PalaceWalkScreen } from '../screens/memoryAid/reading/PalaceWalkScreen';
import { ErrorNotebookScreen } from '../screens/notebook/ErrorNotebookScreen';
import { MistakesScreen } from '../screens/notebook/MistakesScreen';
import { PageReviewScreen } from '../screens/pageReview/PageReviewScreen';
import { PracticeItemEditorScreen } from '../screens/practice/items/PracticeItemEditorScreen';
import { PracticeItemsScreen } from '../screens/practice/items/PracticeItemsScreen';
import { PracticeSessionScreen } from '../screens/practice/session/PracticeSessionScreen';
import { RecallPassageScreen } from '../screens/recall/RecallPassageScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SourceScreen } from '../screens/source/SourceScreen';
import { BottomTabs } from './BottomTabs';
import { renderGatedScreen } from './RecordGate';
import type { SignedInParamList } from './routes';

const Stack = createNativeStackNavigator<SignedInParamList>();

/** From iOS 26 a swipe anywhere goes back, which would compete with panning the page's image. */
const PAGE_VIEWER_OPTIONS = { fullScreenGestureEnabled: false };

/** Metro inlines each import at its use, so `getComponent` defers a screen's modules until it opens. */
export const SignedInNavigator = () => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    screenListeners={{ focus: hideToastWithAction }}
  >
    <Stack.Screen name="Tabs" component={BottomTabs} />
    <Stack.Group screenLayout={renderGatedScreen}>
      <Stack.Screen name="Book" getComponent={() => BookScreen} />
      <Stack.Screen name="Chapter" getComponent={() => ChapterScreen} />
      <Stack.Screen name="ReorderPages" getComponent={() => ReorderPagesScreen} />
      <Stack.Screen name="PracticeItemEditor" getComponent={() => PracticeItemEditorScreen} />
      <Stack.Screen name="PracticeItems" getComponent={() => PracticeItemsScreen} />
      <Stack.Screen name="PracticeSession" getComponent={() => PracticeSessionScreen} />
      <Stack.Screen name="RecallPassage" getComponent={() => RecallPassageScreen} />
      <Stack.Screen name="MemoryAid" getComponent={() => MemoryAidScreen} />
      <Stack.Screen name="MemoryAidEditor" getComponent={() => MemoryAidEditorScreen} />
      <Stack.Screen name="PalaceWalk" getComponent={() => PalaceWalkScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="ErrorNotebook" getComponent={() => ErrorNotebookScreen} />
      <Stack.Screen name="Mistakes" getComponent={() => MistakesScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen
        name="PageReview"
        getComponent={() => PageReviewScreen}
        options={PAGE_VIEWER_OPTIONS}
      />
      <Stack.Screen name="Source" getComponent={() => SourceScreen} options={PAGE_VIEWER_OPTIONS} />
    </Stack.Group>
  </Stack.Navigator>
);
