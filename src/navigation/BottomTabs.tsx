import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { renderGatedTab } from './RecordGate';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <FloatingTabBar {...props} />;

export const BottomTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Library" component={LibraryScreen} />
    <Tabs.Screen name="Review" getComponent={() => ReviewScreen} layout={renderGatedTab} />
    <Tabs.Screen name="Progress" getComponent={() => ProgressScreen} layout={renderGatedTab} />
  </Tabs.Navigator>
);
