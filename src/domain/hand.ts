// The state of the hand being played: pending bets, refusals, the count's position and the mano.
import { isCountStep, LANCES, type ActionEvent, type Lance } from './action';
import type { Team } from './match';

export const SEAT_COUNT = 4;

export interface LanceState {
  /** The accepted bet that waits for the count, or 0. */
  stake: number;
  /** The team that took the lance because its bet or raise was refused. */
  takenBy: Team | null;
}

export interface HandState {
  lances: Record<Lance, LanceState>;
  /** How many lances the count has passed; 0 before it starts. */
  countedLanceCount: number;
  /** Seats 0 and 2 are team A's first and second player, 1 and 3 team B's. Null hides the marker. */
  manoSeat: number | null;
}

const OPEN_LANCE: LanceState = { stake: 0, takenBy: null };

export const INITIAL_HAND: HandState = {
  lances: { grande: OPEN_LANCE, chica: OPEN_LANCE, pares: OPEN_LANCE, juego: OPEN_LANCE },
  countedLanceCount: 0,
  manoSeat: null,
};

export function getNextSeat(seat: number): number {
  return (seat + 1) % SEAT_COUNT;
}

export function getSeatTeam(seat: number): Team {
  return seat % 2 === 0 ? 'A' : 'B';
}

/** The index, within its team, of the player at `seat`. */
export function getSeatPlayerIndex(seat: number): number {
  return Math.floor(seat / 2);
}

/** The lance that the count pays next. A refused grande or chica has nothing left to pay. */
export function getCountLance({ lances, countedLanceCount }: HandState): Lance {
  if (countedLanceCount === 0 && lances.grande.takenBy === null) return 'grande';
  if (countedLanceCount <= 1 && lances.chica.takenBy === null) return 'chica';
  return countedLanceCount <= 2 ? 'pares' : 'juego';
}

/** Clears the bets and the count, and moves the mano one seat. */
export function startNextHand({ manoSeat }: HandState): HandState {
  return { ...INITIAL_HAND, manoSeat: manoSeat === null ? null : getNextSeat(manoSeat) };
}

function advanceCount(hand: HandState, lance: Lance): HandState {
  const countedLanceCount = LANCES.indexOf(lance) + 1;
  if (countedLanceCount === LANCES.length) return startNextHand(hand);
  const lances = { ...hand.lances };
  for (const countedLance of LANCES.slice(0, countedLanceCount)) lances[countedLance] = OPEN_LANCE;
  return { ...hand, lances, countedLanceCount };
}

function setLanceState(hand: HandState, lance: Lance, lanceState: LanceState): HandState {
  return { ...hand, lances: { ...hand.lances, [lance]: lanceState } };
}

/** Returns the hand after an event that did not end the game. */
export function reduceHand(hand: HandState, event: ActionEvent): HandState {
  if (event.kind === 'mano') return { ...hand, manoSeat: event.manoSeat };
  if (event.lance === null) return hand;
  const isAward = event.reason === 'award';
  // Once the count has begun, awarding the lance that it waits for answers that step.
  const answersCount = isAward && hand.countedLanceCount > 0 && event.lance === getCountLance(hand);
  if (isCountStep(event) || answersCount) return advanceCount(hand, event.lance);

  // Betting on a lance already counted belongs to a new hand, whose count starts from grande.
  const isNewHand = !isAward && LANCES.indexOf(event.lance) < hand.countedLanceCount;
  const isRefusal = event.reason === 'bet_refused' || event.reason === 'raise_refused';
  return setLanceState(isNewHand ? { ...hand, countedLanceCount: 0 } : hand, event.lance, {
    stake: event.stake ?? 0,
    takenBy: isRefusal ? event.team : null,
  });
}
