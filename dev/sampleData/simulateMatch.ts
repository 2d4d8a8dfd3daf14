// Plays a match with random but plausible hands, through the real rules.
import { LANCES } from '@/domain/action';
import type { Command } from '@/domain/command';
import { getCountLance } from '@/domain/hand';
import { getPayableTeams, HOLDINGS_BY_LANCE } from '@/domain/lancePayment';
import { TEAMS, type Match } from '@/domain/match';
import { applyAction, createMatchState, type MatchState } from '@/domain/scoring';

import type { Random } from './random';

function createBettingCommands(random: Random): Command[] {
  return LANCES.flatMap((lance): Command[] => {
    const percentile = random.getInteger(1, 200) / 2;
    const team = random.pickItem(TEAMS);
    if (percentile <= 25) return [{ type: 'addEnvido', lance }];
    if (percentile <= 45) return [{ type: 'refuseBet', bettor: team, lance }];
    if (percentile <= 47) return [{ type: 'addStones', team, stones: 2 }, { type: 'undo' }];
    return percentile <= 47.5 ? [{ type: 'winOrdago', team }] : [];
  });
}

function createCountCommand({ hand }: MatchState, random: Random): Command {
  const lance = getCountLance(hand);
  const team = random.pickItem(getPayableTeams(hand.lances[lance]));
  const holding = random.pickItem(HOLDINGS_BY_LANCE[lance].slice(0, random.getInteger(1, 4)));
  return { type: 'countLance', team, lance, holding };
}

/** Plays `match` until it is won, or until its log has at least `maxActionCount` entries. */
export function simulateMatch(match: Match, random: Random, maxActionCount = Infinity): MatchState {
  let state = createMatchState(match, []);
  const isOver = (): boolean =>
    state.match.status === 'finished' || state.actions.length >= maxActionCount;

  function applyCommand(command: Command): void {
    if (isOver()) return;
    const activeMs = state.match.activeMs + random.getInteger(3000, 40_000);
    const at = new Date(Date.parse(match.startedAt) + activeMs).toISOString();
    state = applyAction(state, command, { at, activeMs })?.state ?? state;
  }

  while (!isOver()) {
    createBettingCommands(random).forEach(applyCommand);
    do applyCommand(createCountCommand(state, random));
    while (state.hand.countedLanceCount > 0 && !isOver());
  }
  return state;
}
