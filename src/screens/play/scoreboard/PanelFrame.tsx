// The inner frame of a team's panel, with the deck's breaks: one for copas, two for espadas.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/domain/match';
import { useAppTheme } from '@/theme';

const BREAK_POSITIONS = { A: ['50%'], B: ['36%', '64%'] } as const;
const BREAK_WIDTH = 14;
const FRAME_INSET = 7;

interface PanelFrameProps {
  team: Team;
}

export const PanelFrame = memo(function PanelFrame({ team }: PanelFrameProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.frame, { borderColor: colors[`team${team}`] }]}>
      {BREAK_POSITIONS[team].flatMap((left) =>
        (['top', 'bottom'] as const).map((edge) => (
          <View
            key={`${edge}${left}`}
            style={[styles.frameBreak, { left, [edge]: -3, backgroundColor: colors.surface }]}
          />
        )),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: FRAME_INSET,
    right: FRAME_INSET,
    bottom: FRAME_INSET,
    left: FRAME_INSET,
    borderWidth: 1.2,
    borderRadius: 13,
    pointerEvents: 'none',
  },
  frameBreak: {
    position: 'absolute',
    width: BREAK_WIDTH,
    height: 5,
    marginLeft: -BREAK_WIDTH / 2,
  },
});
