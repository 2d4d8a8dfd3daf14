// Large buttons in two columns, team A's on the left, for choosing a team or one of its players.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import type { Team } from '@/domain/match';
import { radius, spacing, useAppTheme } from '@/theme';

export interface TeamChoice {
  team: Team;
  text: string;
  label?: string;
  onPress: () => void;
}

interface TeamChoicesProps {
  choices: TeamChoice[];
}

export function TeamChoices({ choices }: TeamChoicesProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.grid}>
      {choices.map(({ team, text, label = text, onPress }) => (
        <TouchTarget
          key={`${team}:${text}`}
          label={label}
          onPress={onPress}
          style={[styles.choice, { backgroundColor: colors[`team${team}Container`] }]}
        >
          <TeamSuitIcon team={team} size={choices.length > 2 ? 22 : 44} />
          <AppText variant="titleMedium" color={`team${team}`} align="center">
            {text}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
  },
});
