// A key that changes a team's stones.
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import type { Team } from '@/domain/match';
import { useLiveMatch } from '@/hooks/appContexts';
import { formatSigned } from '@/i18n/formatters';
import { radius, useAppTheme, type ColorName } from '@/theme';

import { BOARD_FONT_SCALE_LIMIT } from './keyMetrics';

type Emphasis = 'filled' | 'tonal' | 'outlined';

function getKeyColors(team: Team, emphasis: Emphasis): { text: ColorName; fill?: ColorName } {
  if (emphasis === 'outlined') return { text: 'onSurfaceVariant' };
  return emphasis === 'filled'
    ? { text: `onTeam${team}`, fill: `team${team}` }
    : { text: `team${team}`, fill: `team${team}Container` };
}

interface StoneKeyProps {
  team: Team;
  stones: number;
  label: string;
  onPress: () => void;
  hint?: string;
  emphasis?: Emphasis;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StoneKey({
  team,
  stones,
  hint,
  emphasis = 'tonal',
  style,
  ...targetProps
}: StoneKeyProps): ReactElement {
  const { colors } = useAppTheme();
  const isLocked = useLiveMatch((liveMatch) => liveMatch.isInputLocked);
  const { text, fill } = getKeyColors(team, emphasis);
  return (
    <TouchTarget
      isLocked={isLocked}
      accessibilityHint={hint}
      style={[
        styles.key,
        fill ? { backgroundColor: colors[fill] } : { borderWidth: 1, borderColor: colors.outline },
        style,
      ]}
      {...targetProps}
    >
      <AppText
        variant="titleMedium"
        color={text}
        maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
        style={styles.text}
      >
        {formatSigned(stones)}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.key },
  text: { fontSize: 21, lineHeight: 26 },
});
