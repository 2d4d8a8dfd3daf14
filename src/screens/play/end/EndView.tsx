// The End screen: the result, notes, and what to do next.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/common/PillButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollBody } from '@/components/common/ScrollBody';
import { NotesField } from '@/components/match/NotesField';
import type { Team } from '@/domain/match';
import { createRematchSetup, type MatchSetup } from '@/domain/matchSetup';
import type { MatchState } from '@/domain/scoring';
import { useLiveMatch } from '@/hooks/appContexts';
import { useNotesDraft } from '@/hooks/useNotesDraft';
import { useWindowShape } from '@/hooks/useWindowShape';
import { guardTouches } from '@/stores/touchGuardStore';
import { spacing } from '@/theme';

import { useDispatch } from '../useDispatch';
import { useStartMatch } from '../useStartMatch';
import { MatchResult } from './MatchResult';

const LANDSCAPE_WIDTH = 820;

interface EndViewProps {
  matchState: MatchState;
  winner: Team;
  onOpenSetup: (initialSetup: Partial<MatchSetup>) => void;
  onDone: () => void;
}

export function EndView({ matchState, winner, onOpenSetup, onDone }: EndViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const startMatch = useStartMatch();
  const notesDraft = useNotesDraft(matchState.match);
  const isLocked = useLiveMatch((liveMatch) => liveMatch.isInputLocked);
  const isLandscape = useWindowShape() === 'landscape';

  /** The guard keeps a second tap from reaching the Scoreboard, which can appear under the finger. */
  function getButtonProps(action: () => unknown): { isLocked: boolean; onPress: () => void } {
    return {
      isLocked,
      async onPress() {
        guardTouches();
        if (await notesDraft.flush()) action();
      },
    };
  }

  async function startRematch(): Promise<void> {
    const setup = createRematchSetup(matchState.match);
    if ((await startMatch(setup)) === 'invalid') onOpenSetup(setup);
  }

  return (
    <ScreenFrame maxWidth={isLandscape ? LANDSCAPE_WIDTH : undefined}>
      <ScrollBody style={[styles.body, isLandscape && styles.columns]}>
        <View style={isLandscape ? styles.column : styles.result}>
          <MatchResult matchState={matchState} winner={winner} />
        </View>
        <View style={[styles.actions, isLandscape && styles.column]}>
          <NotesField draft={notesDraft} />
          <PillButton
            icon="replay"
            label={t('play.end.rematch')}
            {...getButtonProps(startRematch)}
          />
          <View style={styles.buttonRow}>
            <PillButton
              mode="outlined"
              label={t('play.newMatch')}
              style={styles.rowButton}
              {...getButtonProps(() => onOpenSetup({}))}
            />
            <PillButton
              mode="outlined"
              label={t('common.done')}
              style={styles.rowButton}
              {...getButtonProps(onDone)}
            />
          </View>
          <PillButton
            isCompact
            mode="text"
            icon="undo"
            label={t('play.end.undo')}
            {...getButtonProps(() => dispatch({ type: 'undo' }))}
          />
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
  result: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, minWidth: '45%' },
});
