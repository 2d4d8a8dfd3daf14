// Round decorative badges: an icon, or a player's initial.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme, type ColorName } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface DiscProps {
  size: number;
  fill: ColorName;
  children: ReactNode;
}

function Disc({ size, fill, children }: DiscProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      {children}
    </View>
  );
}

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  isGold?: boolean;
}

export function IconBadge({ icon, size = 40, isGold = false }: IconBadgeProps): ReactElement {
  return (
    <Disc size={size} fill={isGold ? 'gold' : 'primaryContainer'}>
      <AppIcon name={icon} size={size * 0.56} color={isGold ? 'onGold' : 'onPrimaryContainer'} />
    </Disc>
  );
}

interface PlayerAvatarProps {
  name: string;
  size?: number;
}

export function PlayerAvatar({ name, size = 40 }: PlayerAvatarProps): ReactElement {
  const [initial = ''] = name;
  return (
    <Disc size={size} fill="primaryContainer">
      <AppText
        variant="labelLarge"
        color="onPrimaryContainer"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
