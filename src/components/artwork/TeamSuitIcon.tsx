// A team's suit: copas for A and espadas for B, so that teams differ by shape as well as colour.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Team } from '@/domain/match';
import { useAppTheme } from '@/theme';

const SUIT_PATHS: Record<Team, string> = {
  A: 'M4.5 2h15v3.5c0 4.2-2.6 7-6 7.7v2.2a1.9 1.9 0 0 1 0 2.6c.5 1.3 2.2 1.9 4 2.4V22h-11v-1.6c1.8-.5 3.5-1.1 4-2.4a1.9 1.9 0 0 1 0-2.6v-2.2c-3.4-.7-6-3.5-6-7.7z',
  B: 'M12 .5l2.4 3.7v10.3h3.4a1.2 1.2 0 0 1 0 2.4h-4.6v3a1.9 1.9 0 1 1-2.4 0v-3H6.2a1.2 1.2 0 0 1 0-2.4h3.4V4.2z',
};

interface TeamSuitIconProps {
  team: Team;
  size?: number;
}

export function TeamSuitIcon({ team, size = 18 }: TeamSuitIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path d={SUIT_PATHS[team]} fill={colors[`team${team}`]} />
    </Svg>
  );
}
