// Checks a log from outside the app by playing it again through the rules.
import type { Action } from './action';
import type { Command } from './command';
import { INITIAL_SCORE, type Match } from './match';
import { applyAction, createMatchState } from './scoring';

const SCORE_KEYS = ['stonesA', 'stonesB', 'vacasA', 'vacasB', 'currentGame'] as const;

/** The fields of an action that the rules derive from the actions before and after it. */
export const DERIVED_ACTION_KEYS = [
  'seq',
  'game',
  'scoreAAfter',
  'scoreBAfter',
  'vacasAAfter',
  'vacasBAfter',
] as const;

export type LogEntry = Pick<
  Action,
  'kind' | 'team' | 'delta' | 'undone' | (typeof DERIVED_ACTION_KEYS)[number]
>;

/** A command with the same effect on the score. A bet, a skip and a mano add no stones. */
function createEquivalentCommand({ kind, team, delta }: LogEntry): Command {
  if (kind === 'undo') return { type: 'undo' };
  if (team === null) return { type: 'addStones', team: 'A', stones: 0 };
  if (kind === 'ordago') return { type: 'winOrdago', team };
  return { type: 'addStones', team, stones: delta };
}

/** Whether every entry has the score that the rules give, and the last one that of `match`. */
export function isLogConsistent(match: Match, entries: LogEntry[]): boolean {
  if (match.source === 'recorded') return entries.length === 0;

  const time = { at: match.startedAt, activeMs: 0 };
  let state = createMatchState({ ...match, ...INITIAL_SCORE, status: 'in_progress' }, []);
  for (const entry of entries) {
    const transition = applyAction(state, createEquivalentCommand(entry), time);
    if (!transition) return false;
    if (DERIVED_ACTION_KEYS.some((key) => transition.action[key] !== entry[key])) return false;
    state = transition.state;
  }
  return (
    state.actions.every(({ undone }, index) => undone === entries[index]?.undone) &&
    SCORE_KEYS.every((key) => state.match[key] === match[key])
  );
}
