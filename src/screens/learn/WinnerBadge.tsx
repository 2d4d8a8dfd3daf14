// A gold badge with a crown that marks the winning hand.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { radius, spacing, useAppTheme } from '@/theme';

interface WinnerBadgeProps {
  label: string;
}

export function WinnerBadge({ label }: WinnerBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.gold }]}>
      <AppIcon name="crown" size={16} color="onGold" />
      <AppText variant="labelMedium" color="onGold">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
});
