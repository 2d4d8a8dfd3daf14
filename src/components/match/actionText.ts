// Describes log entries in words.
import type { TFunction } from 'i18next';

import type { Action } from '@/domain/action';
import { getSeatTeam } from '@/domain/hand';
import type { Match } from '@/domain/match';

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
      // By team: its players can change seats later, and the entry must stay true.
      return action.manoSeat === null
        ? t('match.log.manoRemoved')
        : t('match.log.mano', { name: match[`team${getSeatTeam(action.manoSeat)}Name`] });
    case 'undo':
      return t('match.log.undo');
  }
}
