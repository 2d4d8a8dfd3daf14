// The five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { LeaguesScreen } from '@/screens/leagues/LeaguesScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { PlayScreen } from '@/screens/play/PlayScreen';
import { PlayerListScreen } from '@/screens/players/PlayerListScreen';

import { CurvedTabBar } from './CurvedTabBar';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <CurvedTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Play" component={PlayScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Leagues" component={LeaguesScreen} />
      <Tabs.Screen name="Players" component={PlayerListScreen} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
    </Tabs.Navigator>
  );
}
