// Applies a command to a match: stones, vacas, the end of the match and undo.
import {
  createActionId,
  findGameWinner,
  findLastEffectiveAction,
  isEffective,
  type Action,
  type ActionEvent,
} from './action';
import { resolveCommand, UNDO_EVENT, type Command } from './command';
import { INITIAL_HAND, reduceHand, startNextHand, type HandState } from './hand';
import {
  findMatchWinner,
  getEndTime,
  INITIAL_SCORE,
  type Match,
  type Score,
  type Team,
} from './match';

export interface MatchState {
  match: Match;
  actions: Action[];
  /** Derived from the effective actions, so the log is its only stored form. */
  hand: HandState;
}

export interface ActionTime {
  at: string;
  activeMs: number;
}

export interface Transition {
  state: MatchState;
  /** The entry appended to the log. */
  action: Action;
  /** The `seq` of the entry that this transition marks as undone. */
  undoneSeq: number | null;
  gameWinner: Team | null;
}

function getHandAfter(hand: HandState, action: Action, pointsPerGame: number): HandState {
  return findGameWinner(action, pointsPerGame) ? startNextHand(hand) : reduceHand(hand, action);
}

function getScoreAfter(action: Action, pointsPerGame: number): Score {
  const vacas = { vacasA: action.vacasAAfter, vacasB: action.vacasBAfter };
  return findGameWinner(action, pointsPerGame)
    ? { ...vacas, stonesA: 0, stonesB: 0, currentGame: action.game + 1 }
    : {
        ...vacas,
        stonesA: action.scoreAAfter,
        stonesB: action.scoreBAfter,
        currentGame: action.game,
      };
}

export function createMatchState(match: Match, actions: Action[]): MatchState {
  const hand = actions
    .filter(isEffective)
    .reduce((state, action) => getHandAfter(state, action, match.pointsPerGame), INITIAL_HAND);
  return { match, actions, hand };
}

/** Builds the log entry for `event`, applied to `score`. */
function createAction(
  { match, actions }: MatchState,
  score: Score,
  event: ActionEvent,
  time: ActionTime,
): Action {
  const getStonesAfter = (team: Team): number =>
    Math.min(score[`stones${team}`] + (event.team === team ? event.delta : 0), match.pointsPerGame);
  const seq = actions.length + 1;
  const action: Action = {
    ...event,
    ...time,
    id: createActionId(match.id, seq),
    matchId: match.id,
    seq,
    game: score.currentGame,
    scoreAAfter: getStonesAfter('A'),
    scoreBAfter: getStonesAfter('B'),
    vacasAAfter: score.vacasA,
    vacasBAfter: score.vacasB,
    undone: false,
  };
  const gameWinner = findGameWinner(action, match.pointsPerGame);
  if (gameWinner) action[`vacas${gameWinner}After`] += 1;
  return action;
}

function setMatchScore(match: Match, score: Score, time: ActionTime): Match {
  const winner = findMatchWinner(score, match.vacasToWin);
  return {
    ...match,
    ...score,
    winner,
    status: winner ? 'finished' : 'in_progress',
    endedAt: winner ? getEndTime(match, time.at) : null,
    activeMs: time.activeMs,
  };
}

function undoLastAction(state: MatchState, time: ActionTime): Transition | null {
  const target = findLastEffectiveAction(state.actions);
  if (!target) return null;
  const actions = state.actions.map((entry) =>
    entry === target ? { ...entry, undone: true } : entry,
  );
  const previousAction = findLastEffectiveAction(actions);
  const score = previousAction
    ? getScoreAfter(previousAction, state.match.pointsPerGame)
    : INITIAL_SCORE;
  const action = createAction(state, score, UNDO_EVENT, time);
  return {
    state: createMatchState(setMatchScore(state.match, score, time), [...actions, action]),
    action,
    undoneSeq: target.seq,
    gameWinner: null,
  };
}

/** Returns null when `command` does not apply. A finished match accepts only `undo`. */
export function applyAction(
  state: MatchState,
  command: Command,
  time: ActionTime,
): Transition | null {
  const { match, actions, hand } = state;
  if (match.status === 'abandoned') return null;
  if (command.type === 'undo') return undoLastAction(state, time);
  if (match.status === 'finished') return null;

  const event = resolveCommand(match, hand, command);
  if (!event) return null;
  const action = createAction(state, match, event, time);
  return {
    state: {
      match: setMatchScore(match, getScoreAfter(action, match.pointsPerGame), time),
      actions: [...actions, action],
      hand: getHandAfter(hand, action, match.pointsPerGame),
    },
    action,
    undoneSeq: null,
    gameWinner: findGameWinner(action, match.pointsPerGame),
  };
}
