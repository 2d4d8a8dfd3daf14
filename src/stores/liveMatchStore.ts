// The match on the table. Its state changes only after the database has committed the change.
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { isCountStep } from '@/domain/action';
import type { Command } from '@/domain/command';
import type { MatchSetup } from '@/domain/matchSetup';
import { applyAction, type MatchState, type Transition } from '@/domain/scoring';
import type { Clock } from '@/services/services';
import type { MatchRepository } from '@/services/storage/matchRepository';

import { createMatchTimer, type MatchTimer } from './matchTimer';

export const GAME_END_LOCK_MS = 500;
const COUNT_STEP_LOCK_MS = 350;

/** Every method that returns a promise rejects if the database fails. */
export interface LiveMatch {
  /** The match in progress, or the one just finished, which Undo can still reopen. */
  matchState: MatchState | null;
  /** While true, only `undo` is accepted, so that the second tap of a double tap does nothing. */
  isInputLocked: boolean;
  timer: MatchTimer;
  /** Reads the match again, after a write that may have changed it. */
  reload(): Promise<void>;
  /** Returns null, and starts nothing, while a match other than `replacedMatchId` is in progress. */
  start(setup: MatchSetup, replacedMatchId?: string): Promise<MatchState | null>;
  /** Returns null if the command did not apply. */
  dispatch(command: Command): Promise<Transition | null>;
  /** Stops the timer and saves its time. */
  pause(): Promise<void>;
}

export function createLiveMatchStore(matches: MatchRepository, clock: Clock): StoreApi<LiveMatch> {
  // Each command is computed from the last committed state, so fast taps all count, in order.
  const mutex = new Mutex();
  const timer = createMatchTimer(clock);
  let unlockTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<LiveMatch>((set, get) => {
    const isInProgress = (): boolean => get().matchState?.match.status === 'in_progress';

    function lockInput(durationMs: number): void {
      clearTimeout(unlockTimer);
      unlockTimer = setTimeout(() => set({ isInputLocked: false }), durationMs);
      set({ isInputLocked: true });
    }

    function publishMatchState(matchState: MatchState | null): void {
      const isSameMatch = matchState?.match.id === get().matchState?.match.id;
      if (!isSameMatch || matchState?.match.status === 'finished') {
        timer.reset(matchState?.match.activeMs ?? 0);
      }
      set({ matchState });
    }

    return {
      matchState: null,
      isInputLocked: false,
      timer,

      reload: () =>
        mutex.runExclusive(async () => {
          const match = get().matchState?.match;
          const matchInProgress = await matches.findMatchInProgress();
          const keepsFinishedMatch = !matchInProgress && match?.status === 'finished';
          publishMatchState(
            keepsFinishedMatch ? await matches.findMatchState(match.id) : matchInProgress,
          );
        }),

      start: (setup, replacedMatchId) =>
        mutex.runExclusive(async () => {
          if (isInProgress() && get().matchState?.match.id !== replacedMatchId) return null;
          const matchState = await matches.startMatch(setup);
          publishMatchState(matchState);
          return matchState;
        }),

      dispatch: (command) =>
        mutex.runExclusive(async () => {
          const { matchState, isInputLocked } = get();
          if (!matchState || (isInputLocked && command.type !== 'undo')) return null;
          const time = { at: clock.getDate().toISOString(), activeMs: timer.getActiveMs() };
          const transition = applyAction(matchState, command, time);
          if (!transition) return null;

          await matches.saveTransition(transition);
          if (transition.gameWinner) lockInput(GAME_END_LOCK_MS);
          else if (isCountStep(transition.action)) lockInput(COUNT_STEP_LOCK_MS);
          publishMatchState(transition.state);
          return transition;
        }),

      pause() {
        timer.stop();
        return mutex.runExclusive(async () => {
          const { matchState } = get();
          if (!matchState || !isInProgress()) return;
          const activeMs = timer.getActiveMs();
          await matches.saveActiveTime(matchState.match.id, activeMs);
          set({ matchState: { ...matchState, match: { ...matchState.match, activeMs } } });
        });
      },
    };
  });
}
