// Puts cards, seats and lance verdicts into the user's words.
import type { TFunction } from 'i18next';

import type { Card, Rank } from '@/domain/cards';
import type { Pares, RankedLance } from '@/domain/handRanking';
import type { VerdictReason } from '@/domain/lanceVerdict';

type ZeroToThree = 0 | 1 | 2 | 3;

export function getRankName(t: TFunction, rank: number): string {
  return t(`learn.ranks.${rank as Rank}`);
}

export function getSeatName(t: TFunction, seatIndex: number): string {
  return t(`learn.seats.${seatIndex as ZeroToThree}`);
}

export function describeCards(t: TFunction, cards: readonly Card[]): string {
  return cards.map(({ rank }) => getRankName(t, rank)).join(', ');
}

export function describeSeat(t: TFunction, seatIndex: number, cards: readonly Card[]): string {
  return `${getSeatName(t, seatIndex)}: ${describeCards(t, cards) || t('learn.comparer.emptySeat')}`;
}

function describePares(t: TFunction, { category, ranks }: Pares): string {
  const [high, low] = ranks.map((rank) => t(`learn.pluralRanks.${rank as Rank}`));
  return t(`learn.verdict.${high === low ? 'fourAlike' : category}`, { high, low });
}

export function describeReason(t: TFunction, lance: RankedLance, reason: VerdictReason): string {
  switch (reason.kind) {
    case 'tie':
      return t('learn.verdict.tie');
    case 'card':
      return t('learn.verdict.card', {
        position: t(
          `learn.verdict.${lance === 'chica' ? 'chica' : 'grande'}.${reason.cardIndex as ZeroToThree}`,
        ),
        winner: getRankName(t, reason.winner),
        rival: getRankName(t, reason.rival),
      });
    case 'pares': {
      const winner = describePares(t, reason.winner);
      if (!reason.rival) return t('learn.verdict.onlyPares', { winner });
      const rival = describePares(t, reason.rival).toLowerCase();
      return t('learn.verdict.pares', { winner, rival });
    }
    case 'total': {
      const { winner, rival } = reason;
      if (rival === null) return t('learn.verdict.onlyJuego', { winner });
      return t(`learn.verdict.${lance === 'punto' ? 'punto' : 'total'}`, { winner, rival });
    }
  }
}
