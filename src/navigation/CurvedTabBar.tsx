// The tab bar: the curved edge of a green table, with the active tab as a raised gold counter.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import { MAX_CONTENT_WIDTH, radius, spacing, useAppTheme } from '@/theme';

const TABS = [
  { routeName: 'Play', titleKey: 'play.title', icon: 'cards-outline' },
  { routeName: 'History', titleKey: 'history.title', icon: 'history' },
  { routeName: 'Leagues', titleKey: 'leagues.title', icon: 'trophy-outline' },
  { routeName: 'Players', titleKey: 'players.title', icon: 'account-multiple-outline' },
  { routeName: 'Learn', titleKey: 'learn.title', icon: 'book-open-page-variant-outline' },
] as const;

/** How far the bar reaches over the screen above it. */
const CURVE_HEIGHT = 24;
const COUNTER_SIZE = 58;
/** VoiceOver has no trait for `tab`, and would read the label as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  title: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ title, icon, isActive, onPress }: TabButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const activeStyle = { backgroundColor: colors.gold, borderColor: colors.background };
  return (
    <TouchTarget
      role={TAB_ROLE}
      aria-selected={isActive}
      label={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconArea, isActive && [styles.counter, activeStyle]]}>
        <AppIcon name={icon} size={isActive ? 26 : 24} color={isActive ? 'onGold' : 'onTabBar'} />
      </View>
      <AppText
        variant={isActive ? 'labelSmall' : 'bodySmall'}
        color="onTabBar"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {title}
      </AppText>
    </TouchTarget>
  );
}

export function CurvedTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View aria-hidden style={styles.table}>
        <Svg width="100%" height={CURVE_HEIGHT} viewBox="0 0 100 24" preserveAspectRatio="none">
          <Path d="M0 21Q50 -3 100 21V24H0Z" fill={colors.tabBar} />
        </Svg>
        <View style={[styles.tableTop, { backgroundColor: colors.tabBar }]} />
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, titleKey, icon }) => (
          <TabButton
            key={routeName}
            title={t(titleKey)}
            icon={icon}
            isActive={state.routeNames[state.index] === routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -CURVE_HEIGHT, alignItems: 'center' },
  table: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  // The overlap hides the seam that rounding leaves between the curve and the rectangle.
  tableTop: { flex: 1, marginTop: -1 },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 6,
  },
  tab: { flex: 1, alignItems: 'center' },
  iconArea: {
    width: COUNTER_SIZE,
    height: COUNTER_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 3,
  },
  counter: {
    justifyContent: 'center',
    paddingBottom: 0,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
  title: { fontSize: 12, lineHeight: 18 },
});
