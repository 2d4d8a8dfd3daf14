// Views of the action log by game.
import { findGameWinner, isEffective, type Action } from './action';
import type { Team } from './match';

export interface GameResult {
  game: number;
  winner: Team;
  isOrdago: boolean;
  stonesA: number;
  stonesB: number;
}

/** The closing score of each game that has ended, in order. */
export function getGameResults(actions: Action[], pointsPerGame: number): GameResult[] {
  return actions.filter(isEffective).flatMap((action) => {
    const winner = findGameWinner(action, pointsPerGame);
    if (!winner) return [];
    const { game, kind, scoreAAfter, scoreBAfter } = action;
    return {
      game,
      winner,
      isOrdago: kind === 'ordago',
      stonesA: scoreAAfter,
      stonesB: scoreBAfter,
    };
  });
}

/** The latest change to the stones, provided that it happened in `game`. */
export function findLastStoneChange(actions: Action[], game: number): Action | null {
  const action = actions.findLast((entry) => isEffective(entry) && entry.delta !== 0);
  return action?.game === game ? action : null;
}

export type LogRow =
  { type: 'game'; id: string; game: number } | { type: 'action'; id: string; action: Action };

/** Flattens the log into list rows, with a heading before the actions of each game. */
export function getLogRows(actions: Action[], order: 'oldestFirst' | 'newestFirst'): LogRow[] {
  const sortedActions = [...actions].sort((a, b) => a.game - b.game || a.seq - b.seq);
  if (order === 'newestFirst') sortedActions.reverse();
  return sortedActions.flatMap((action, index): LogRow[] => {
    const actionRow: LogRow = { type: 'action', id: action.id, action };
    if (sortedActions[index - 1]?.game === action.game) return [actionRow];
    return [{ type: 'game', id: `game:${action.game}`, game: action.game }, actionRow];
  });
}
