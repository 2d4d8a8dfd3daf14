// The Scoreboard: arranges the panels and keys for the window, and tracks the open overlay.
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/common/ScreenFrame';
import { findLastEffectiveAction } from '@/domain/action';
import { findLastStoneChange } from '@/domain/gameLog';
import { getTeamSummary, TEAMS, type Team } from '@/domain/match';
import type { MatchState } from '@/domain/scoring';
import { useWindowShape } from '@/hooks/useWindowShape';
import { spacing } from '@/theme';

import { KEY_GAP } from '../keyMetrics';
import { BoardOverlays, type OverlayName } from '../sheets/BoardOverlays';
import { BetCentre } from './BetCentre';
import { BoardHeader } from './BoardHeader';
import { CountHint } from './CountHint';
import { HandButtons } from './HandButtons';
import { TeamKeys } from './TeamKeys';
import { TeamPanel } from './TeamPanel';
import { useForegroundTimer } from './useForegroundTimer';

const MAX_BOARD_WIDTH = 1400;

interface ScoreboardProps {
  matchState: MatchState;
}

export function Scoreboard({ matchState }: ScoreboardProps): ReactElement {
  const { match, actions, hand } = matchState;
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const layout = useWindowShape();
  const isLandscape = layout === 'landscape';
  const lastChange = findLastStoneChange(actions, match.currentGame);
  useForegroundTimer();

  const renderKeys = (team: Team): ReactElement => (
    <TeamKeys
      key={team}
      team={team}
      teamName={match[`team${team}Name`]}
      canSubtract={match[`stones${team}`] > 0}
      layout={layout}
    />
  );
  const panels = (
    <View style={styles.panels}>
      {TEAMS.map((team) => (
        <TeamPanel
          key={team}
          team={team}
          {...getTeamSummary(match, team)}
          pointsPerGame={match.pointsPerGame}
          vacasToWin={match.vacasToWin}
          manoSeat={hand.manoSeat}
          lastChange={lastChange?.team === team ? lastChange : null}
          longestNameLength={Math.max(match.teamAName.length, match.teamBName.length)}
        />
      ))}
    </View>
  );
  const betCentre = (
    <BetCentre
      lances={hand.lances}
      teamAName={match.teamAName}
      teamBName={match.teamBName}
      isSingleRow={isLandscape}
      onOpen={setOverlay}
    />
  );
  const handButtons = (
    <HandButtons
      layout={layout}
      canUndo={findLastEffectiveAction(actions) !== undefined}
      isCounting={hand.countedLanceCount > 0}
      onOpen={setOverlay}
    />
  );

  return (
    <ScreenFrame testID="scoreboard" maxWidth={MAX_BOARD_WIDTH}>
      <BoardHeader game={match.currentGame} pointsPerGame={match.pointsPerGame} onOpen={setOverlay}>
        {isLandscape && handButtons}
      </BoardHeader>
      {/* The panels shrink first. It scrolls only when large system text leaves no room. */}
      <ScrollView bounces={false} contentContainerStyle={styles.body}>
        {isLandscape ? (
          <View style={styles.landscape}>
            {renderKeys('A')}
            <View style={styles.centre}>
              {panels}
              <CountHint />
              {betCentre}
            </View>
            {renderKeys('B')}
          </View>
        ) : (
          <>
            {panels}
            <CountHint />
            <View style={styles.keys}>{TEAMS.map(renderKeys)}</View>
            {betCentre}
            {handButtons}
          </>
        )}
      </ScrollView>
      <BoardOverlays matchState={matchState} overlay={overlay} onChange={setOverlay} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  panels: { flex: 1, flexDirection: 'row', gap: spacing.sm, minHeight: 170 },
  keys: { flexDirection: 'row', gap: spacing.sm },
  landscape: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  centre: { flex: 1, gap: KEY_GAP },
});
