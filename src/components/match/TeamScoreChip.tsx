// A "Name score" chip. The winner's is gold, with a crown.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { radius, spacing, useAppTheme } from '@/theme';

interface TeamScoreChipProps {
  name: string;
  score?: number;
  isWinner: boolean;
}

export function TeamScoreChip({ name, score, isWinner }: TeamScoreChipProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isWinner ? 'onGold' : 'onSurface';
  return (
    <View
      style={[styles.chip, { backgroundColor: isWinner ? colors.gold : colors.surfaceVariant }]}
    >
      {isWinner && <AppIcon name="crown" size={16} color={color} />}
      <AppText variant="labelMedium" color={color} style={styles.name}>
        {name}
      </AppText>
      {score !== undefined && (
        <AppText variant="titleMedium" color={color}>
          {score}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  name: { flexShrink: 1 },
});
