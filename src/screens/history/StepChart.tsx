// The stones of both teams through a game, one step for each change of the score.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { TEAMS, type Team } from '@/domain/match';
import type { StonesByTeam } from '@/domain/matchStatistics';
import { fontFamilies, useAppTheme } from '@/theme';

const CHART_HEIGHT = 148;
const PLOT_INSET = 10;
const AXIS_WIDTH = 28;
const GRID_STEP_STONES = 10;
const LINE_WIDTH = 2.5;
/** Keeps both lines visible where the score is level. */
const LINE_OFFSET: Record<Team, number> = { A: -LINE_WIDTH / 2, B: LINE_WIDTH / 2 };

interface StepChartProps {
  scores: StonesByTeam[];
  maxStones: number;
}

export function StepChart({ scores, maxStones }: StepChartProps): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(width - AXIS_WIDTH, 0);
  const getY = (stones: number): number =>
    PLOT_INSET + (1 - stones / maxStones) * (CHART_HEIGHT - 2 * PLOT_INSET);
  const gridStones = Array.from({ length: Math.ceil(maxStones / GRID_STEP_STONES) + 1 }, (_, i) =>
    Math.min(i * GRID_STEP_STONES, maxStones),
  );

  function renderTeamLine(team: Team): ReactElement {
    const color = colors[`team${team}`];
    const levels = scores.map((score) => getY(score[team]) + LINE_OFFSET[team]);
    const steps = levels.map((y, index) => `V${y}H${((index + 1) / levels.length) * plotWidth}`);
    const line = `M0 ${levels[0]}${steps.join('')}`;
    return (
      <G key={team}>
        <Path d={`${line}V${getY(0)}H0z`} fill={color} fillOpacity={0.08} />
        <Path d={line} fill="none" stroke={color} strokeWidth={LINE_WIDTH} strokeLinejoin="round" />
        <Circle cx={plotWidth} cy={levels.at(-1)} r={4} fill={color} />
      </G>
    );
  }

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      {width > 0 && (
        <Svg aria-hidden width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
          {gridStones.map((stones) => (
            <G key={stones}>
              <Line
                x2={plotWidth}
                y1={getY(stones)}
                y2={getY(stones)}
                stroke={colors.outlineVariant}
              />
              <Text
                x={width}
                y={getY(stones) + 4}
                textAnchor="end"
                fontFamily={fontFamilies.regular}
                fontSize={12}
                fill={colors.onSurfaceVariant}
              >
                {String(stones)}
              </Text>
            </G>
          ))}
          {TEAMS.map(renderTeamLine)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
