// A team's suit and a text in the team's colour.
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppText } from '@/components/common/AppText';
import type { Team } from '@/domain/match';
import { spacing } from '@/theme';

interface TeamLabelProps {
  team: Team;
  text: string;
  variant?: 'titleMedium' | 'titleSmall' | 'labelMedium';
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function TeamLabel({
  team,
  text,
  variant = 'titleMedium',
  numberOfLines = 1,
  style,
}: TeamLabelProps): ReactElement {
  return (
    <View style={[styles.label, style]}>
      <TeamSuitIcon team={team} size={variant === 'titleMedium' ? 18 : 16} />
      <AppText
        variant={variant}
        color={`team${team}`}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
