// What the table can ask of a match, and the event that each request amounts to.
import type { ActionEvent, Lance } from './action';
import { getCountLance, getNextSeat, type HandState } from './hand';
import {
  ENVIDO_STAKE,
  getCountPayment,
  getMaxStake,
  getPayableTeams,
  HOLDINGS_BY_LANCE,
  REFUSED_BET_STONES,
  type Holding,
} from './lancePayment';
import type { Match, Team } from './match';

export type PlayCommand =
  | { type: 'addStones'; team: Team; stones: number }
  | { type: 'subtractStone'; team: Team }
  | { type: 'awardLance'; team: Team; lance: Lance; stones: number }
  | { type: 'winOrdago'; team: Team }
  | { type: 'addEnvido'; lance: Lance }
  | { type: 'holdBet'; lance: Lance; stake: number }
  | { type: 'clearLance'; lance: Lance }
  | { type: 'refuseBet'; bettor: Team; lance: Lance }
  | { type: 'refuseRaise'; raiser: Team; lance: Lance; earlierStake: number }
  | { type: 'countLance'; team: Team; lance: Lance; holding: Holding }
  | { type: 'skipLance'; lance: Lance }
  | { type: 'restartCount' }
  | { type: 'setMano'; seat: number | null }
  | { type: 'passMano' };

export type Command = PlayCommand | { type: 'undo' };

export const UNDO_EVENT: ActionEvent = createEvent({ kind: 'undo' });

function createEvent(fields: Partial<ActionEvent> & Pick<ActionEvent, 'kind'>): ActionEvent {
  return {
    team: null,
    lance: null,
    reason: null,
    delta: 0,
    stake: null,
    manoSeat: null,
    ...fields,
  };
}

function createPayment(
  reason: ActionEvent['reason'],
  team: Team,
  lance: Lance,
  delta: number,
): ActionEvent {
  return createEvent({ kind: 'lance', reason, team, lance, delta });
}

/** Returns null when `command` would change nothing or no longer fits the hand. */
export function resolveCommand(
  match: Match,
  hand: HandState,
  command: PlayCommand,
): ActionEvent | null {
  switch (command.type) {
    case 'addStones':
      return createEvent({ kind: 'points', team: command.team, delta: command.stones });
    case 'subtractStone':
      if (match[`stones${command.team}`] === 0) return null;
      return createEvent({ kind: 'points', team: command.team, delta: -1 });
    case 'awardLance':
      return createPayment('award', command.team, command.lance, command.stones);
    case 'winOrdago':
      return createEvent({ kind: 'ordago', team: command.team });
    case 'addEnvido': {
      const stake = hand.lances[command.lance].stake + ENVIDO_STAKE;
      return resolveCommand(match, hand, { type: 'holdBet', lance: command.lance, stake });
    }
    case 'holdBet': {
      const stake = Math.min(command.stake, getMaxStake(match.pointsPerGame));
      if (stake === hand.lances[command.lance].stake) return null;
      return createEvent({ kind: 'bet', lance: command.lance, stake });
    }
    case 'clearLance': {
      const { stake, takenBy } = hand.lances[command.lance];
      if (stake === 0 && takenBy === null) return null;
      return createEvent({ kind: 'bet', lance: command.lance, stake: 0 });
    }
    case 'refuseBet':
      return createPayment('bet_refused', command.bettor, command.lance, REFUSED_BET_STONES);
    case 'refuseRaise':
      return createPayment('raise_refused', command.raiser, command.lance, command.earlierStake);
    case 'countLance': {
      const { team, lance, holding } = command;
      const isOffered =
        lance === getCountLance(hand) &&
        HOLDINGS_BY_LANCE[lance].includes(holding) &&
        getPayableTeams(hand.lances[lance]).includes(team);
      if (!isOffered) return null;
      const stones = getCountPayment(holding, hand.lances[lance].stake);
      return createPayment(holding === 'punto' ? 'punto' : 'count', team, lance, stones);
    }
    case 'skipLance':
      if (command.lance !== getCountLance(hand)) return null;
      return createEvent({ kind: 'skip', lance: command.lance });
    case 'restartCount':
      // Clearing a lance that is already counted starts the count again.
      if (hand.countedLanceCount === 0) return null;
      return createEvent({ kind: 'bet', lance: 'grande', stake: 0 });
    case 'setMano':
      if (command.seat === hand.manoSeat) return null;
      return createEvent({ kind: 'mano', manoSeat: command.seat });
    case 'passMano':
      if (hand.manoSeat === null) return null;
      return createEvent({ kind: 'mano', manoSeat: getNextSeat(hand.manoSeat) });
  }
}
