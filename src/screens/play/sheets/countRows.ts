// The rows that the count offers for one lance, and the note on what they include.
import type { TFunction } from 'i18next';

import type { Lance } from '@/domain/action';
import type { LanceState } from '@/domain/hand';
import { getCountPayment, HOLDINGS_BY_LANCE, type Holding } from '@/domain/lancePayment';
import type { Team } from '@/domain/match';

import type { PaymentRow } from './PaymentTable';

const HOLDINGS_WITH_DETAIL = ['medias', 'duples', 'duplesAndPareja', 'punto', 'juego'] as const;

function getHoldingTitle(holding: Holding, stake: number, t: TFunction): string {
  if (holding !== 'bestHand') return t(`play.count.holding.${holding}`);
  return t(stake > 0 ? 'play.count.betAccepted' : 'play.count.enPaso');
}

export function createCountRows(
  lance: Lance,
  stake: number,
  t: TFunction,
  onPay: (team: Team, holding: Holding) => void,
): PaymentRow[] {
  return HOLDINGS_BY_LANCE[lance].map((holding) => {
    const detailKey = HOLDINGS_WITH_DETAIL.find((key) => key === holding);
    return {
      title: getHoldingTitle(holding, stake, t),
      detail: detailKey && t(`play.count.holdingDetail.${detailKey}`),
      tag: t(`match.lance.${holding === 'punto' ? 'punto' : lance}`),
      stones: getCountPayment(holding, stake),
      onPay: (team) => onPay(team, holding),
    };
  });
}

export function describeStake({ stake, takenBy }: LanceState, t: TFunction): string {
  if (takenBy) return t('play.count.afterRefusal');
  return stake > 0 ? t('play.count.includesBet', { stake }) : t('play.count.noBet');
}
