import { createNativeStackNavigator } from '@react-navigation/native-stack';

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
import type { SignedInParamList } from './routes';

const Stack = createNativeStackNavigator<SignedInParamList>();

/** From iOS 26 a swipe anywhere goes back, which would compete with panning the page's image. */
const PAGE_VIEWER_OPTIONS = { fullScreenGestureEnabled: false };

export const SignedInNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={BottomTabs} />
    <Stack.Screen name="Book" component={BookScreen} />
    <Stack.Screen name="Chapter" component={ChapterScreen} />
    <Stack.Screen name="ReorderPages" component={ReorderPagesScreen} />
    <Stack.Screen name="PracticeItemEditor" component={PracticeItemEditorScreen} />
    <Stack.Screen name="PracticeItems" component={PracticeItemsScreen} />
    <Stack.Screen name="PracticeSession" component={PracticeSessionScreen} />
    <Stack.Screen name="RecallPassage" component={RecallPassageScreen} />
    <Stack.Screen name="MemoryAid" component={MemoryAidScreen} />
    <Stack.Screen name="MemoryAidEditor" component={MemoryAidEditorScreen} />
    <Stack.Screen name="PalaceWalk" component={PalaceWalkScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ErrorNotebook" component={ErrorNotebookScreen} />
    <Stack.Screen name="Mistakes" component={MistakesScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="PageReview" component={PageReviewScreen} options={PAGE_VIEWER_OPTIONS} />
    <Stack.Screen name="Source" component={SourceScreen} options={PAGE_VIEWER_OPTIONS} />
  </Stack.Navigator>
);
