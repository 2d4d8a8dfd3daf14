// Describes log entries in words.
import type { TFunction } from 'i18next';

import type { Action } from '@/domain/action';
import { getSeatPlayerIndex, getSeatTeam } from '@/domain/hand';
import { getTeamSummary, type Match } from '@/domain/match';

/** The name of the player at `seat`, or of their team if the seat has no named player. */
export function getSeatName(match: Match, seat: number): string {
  const { name, players } = getTeamSummary(match, getSeatTeam(seat));
  return players[getSeatPlayerIndex(seat)]?.name ?? name;
}

/** The lance that `action` is tagged with, or an empty string. */
export function getLanceName({ lance, reason }: Action, t: TFunction): string {
  if (!lance) return '';
  return t(`match.lance.${reason === 'punto' ? 'punto' : lance}`);
}

/** What happened, without the team and the stones. Empty for stones added with a key. */
export function describeAction(action: Action, match: Match, t: TFunction): string {
  const lance = getLanceName(action, t);
  switch (action.kind) {
    case 'points':
      return action.delta < 0 ? t('match.log.correction') : '';
    case 'lance':
      if (action.reason === 'bet_refused') return t('match.log.betRefused', { lance });
      return action.reason === 'raise_refused' ? t('match.log.raiseRefused', { lance }) : lance;
    case 'ordago':
      return t('match.ordago');
    case 'bet':
      return action.stake
        ? t('match.log.betHeld', { lance, stake: action.stake })
        : t('match.log.betCleared', { lance });
    case 'skip':
      return t('match.log.skipped', { lance });
    case 'mano':
      return action.manoSeat === null
        ? t('match.log.manoRemoved')
        : t('match.log.mano', { name: getSeatName(match, action.manoSeat) });
    case 'undo':
      return t('match.log.undo');
  }
}
