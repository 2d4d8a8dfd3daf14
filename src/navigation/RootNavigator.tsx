// The stack of detail screens above the tabs.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { MatchDetailScreen } from '@/screens/history/MatchDetailScreen';
import { FixtureSetupScreen } from '@/screens/leagues/FixtureSetupScreen';
import { LeagueDetailScreen } from '@/screens/leagues/LeagueDetailScreen';
import { LeagueFormScreen } from '@/screens/leagues/LeagueFormScreen';
import { RecordResultScreen } from '@/screens/leagues/RecordResultScreen';
import { HandComparerScreen } from '@/screens/learn/HandComparerScreen';
import { PracticeScreen } from '@/screens/learn/PracticeScreen';
import { ReaderScreen } from '@/screens/learn/ReaderScreen';
import { LiveMatchScreen } from '@/screens/play/LiveMatchScreen';
import { MatchSetupScreen } from '@/screens/play/MatchSetupScreen';
import { PlayerProfileScreen } from '@/screens/players/PlayerProfileScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { guardTouches } from '@/stores/touchGuardStore';
import { useAppTheme } from '@/theme';

import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { dark, colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [dark, colors]);
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    // A detached screen can measure 0 × 0, and its list then mounts rows and loads pages to fill it.
    detachPreviousScreen: false,
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={screenOptions}
        screenListeners={{ blur: guardTouches, beforeRemove: guardTouches }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="MatchSetup" component={MatchSetupScreen} />
        {/* A thumb sliding off an edge key must not close the Scoreboard. */}
        <Stack.Screen
          name="LiveMatch"
          component={LiveMatchScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
        <Stack.Screen name="PlayerProfile" component={PlayerProfileScreen} />
        <Stack.Screen name="LeagueForm" component={LeagueFormScreen} />
        <Stack.Screen name="LeagueDetail" component={LeagueDetailScreen} />
        <Stack.Screen name="FixtureSetup" component={FixtureSetupScreen} />
        <Stack.Screen name="RecordResult" component={RecordResultScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="HandComparer" component={HandComparerScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
