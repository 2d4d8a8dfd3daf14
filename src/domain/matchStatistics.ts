// What Match Detail charts: the course of each game, and the stones won at each lance.
import { isEffective, LANCES, type Action, type Lance } from './action';
import { getGameResults, type GameResult } from './gameLog';
import type { Team } from './match';

export type StonesByTeam = Record<Team, number>;

export interface GameProgress {
  game: number;
  /** 0–0, followed by the score after each change to the stones. */
  scores: StonesByTeam[];
  finalScore: StonesByTeam;
  /** Null for the game that was being played when the match was abandoned. */
  result: GameResult | null;
}

export interface LanceTotal extends StonesByTeam {
  lance: Lance;
}

const OPENING_SCORE: StonesByTeam = { A: 0, B: 0 };

/** Each game in which a stone or an órdago was won, in order. Undone actions are left out. */
export function listGameProgress(actions: Action[], pointsPerGame: number): GameProgress[] {
  const scoringActions = actions.filter((action) => isEffective(action) && action.team !== null);
  const results = getGameResults(scoringActions, pointsPerGame);
  const games = [...new Set(scoringActions.map(({ game }) => game))];
  return games.map((game) => {
    const scores = scoringActions
      .filter((action) => action.game === game && action.delta !== 0)
      .map((action) => ({ A: action.scoreAAfter, B: action.scoreBAfter }));
    return {
      game,
      scores: [OPENING_SCORE, ...scores],
      finalScore: scores.at(-1) ?? OPENING_SCORE,
      result: results.find((result) => result.game === game) ?? null,
    };
  });
}

/** Counts the stones that reached the scoreboard: neither undone ones nor those past the target. */
export function listLanceTotals(actions: Action[]): LanceTotal[] {
  const totals = LANCES.map((lance) => ({ lance, ...OPENING_SCORE }));
  actions.filter(isEffective).forEach((action, index, effectiveActions) => {
    const { team, game } = action;
    const total = totals.find(({ lance }) => lance === action.lance);
    if (!team || !total) return;
    const previous = effectiveActions[index - 1];
    const stonesBefore = previous?.game === game ? previous[`score${team}After`] : 0;
    total[team] += action[`score${team}After`] - stonesBefore;
  });
  return totals;
}
