import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BookScreen } from '../screens/book/BookScreen';
import { ChapterScreen } from '../screens/chapter/ChapterScreen';
import { ReorderPagesScreen } from '../screens/chapter/ReorderPagesScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { PageReviewScreen } from '../screens/pageReview/PageReviewScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SourceScreen } from '../screens/source/SourceScreen';
import { BottomTabs } from './BottomTabs';
import type { SignedInParamList } from './routes';

const Stack = createNativeStackNavigator<SignedInParamList>();

export const SignedInNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={BottomTabs} />
    <Stack.Screen name="Book" component={BookScreen} />
    <Stack.Screen name="Chapter" component={ChapterScreen} />
    <Stack.Screen name="ReorderPages" component={ReorderPagesScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="PageReview" component={PageReviewScreen} />
    <Stack.Screen name="Source" component={SourceScreen} />
  </Stack.Navigator>
);
