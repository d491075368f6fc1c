import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TopicBankScreen} from '../screens/topicBank/TopicBankScreen';
import {renderAfterBankLoad} from './BankLoadingLayout';
import {BottomTabBar} from './BottomTabBar';
import type {TabParamList} from './routeTypes';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <BottomTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen
        name="TopicBank"
        component={TopicBankScreen}
        layout={renderAfterBankLoad}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        layout={renderAfterBankLoad}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
