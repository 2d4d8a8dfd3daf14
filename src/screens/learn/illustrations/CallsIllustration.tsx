// A round of betting as speech bubbles: team A speaks from the left and team B from the right.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppText } from '@/components/common/AppText';
import type { IllustrationOf } from '@/domain/illustrations';
import { radius, spacing, useAppTheme } from '@/theme';

import { FeltPanel } from './FeltPanel';

export function CallsIllustration({ calls }: IllustrationOf<'calls'>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <FeltPanel style={styles.panel}>
      {calls.map(({ team, words, meaning }) => (
        <View key={words} style={[styles.call, team === 'B' && styles.mirroredCall]}>
          <View style={[styles.speaker, { backgroundColor: colors[`team${team}Container`] }]}>
            <TeamSuitIcon team={team} size={22} />
          </View>
          <View
            accessible
            style={[styles.bubble, styles[`bubble${team}`], { backgroundColor: colors.surface }]}
          >
            <AppText variant="titleLarge" color={`team${team}`}>
              {words}
            </AppText>
            <AppText variant="bodySmall">{meaning}</AppText>
          </View>
        </View>
      ))}
    </FeltPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  call: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  mirroredCall: { flexDirection: 'row-reverse' },
  speaker: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radius.key,
  },
  bubbleA: { borderBottomLeftRadius: spacing.xs },
  bubbleB: { borderBottomRightRadius: spacing.xs },
});
