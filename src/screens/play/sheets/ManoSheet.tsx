// Sets the mano marker. With four named players it also asks who is next, to learn the seating.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/common/PillButton';
import { getNextSeat, getSeatPlayerIndex, getSeatTeam, SEAT_COUNT } from '@/domain/hand';
import { getTeamSummary, type Match } from '@/domain/match';
import { useSave } from '@/hooks/useSave';
import { guardTouches } from '@/stores/touchGuardStore';

import { useDispatch } from '../useDispatch';
import type { BoardSheetProps } from './sheetProps';
import { SheetQuestion } from './SheetQuestion';
import { TeamChoices, type TeamChoice } from './TeamChoices';

const ALL_SEATS = [0, 1, 2, 3];

/** The name of the player at `seat`, or of their team if the seat has no named player. */
function getSeatName(match: Match, seat: number): string {
  const { name, players } = getTeamSummary(match, getSeatTeam(seat));
  return players[getSeatPlayerIndex(seat)]?.name ?? name;
}

export function ManoSheet({ matchState, onClose }: BoardSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const save = useSave();
  // The seating at opening, so that the buttons do not swap while the sheet slides away.
  const [{ match, hand }] = useState(matchState);
  const [manoSeat, setManoSeat] = useState<number | null>(null);
  const playerCount = match.teamAPlayers.length + match.teamBPlayers.length;

  function createChoice(seat: number, onSelect: (seat: number) => void): TeamChoice {
    return {
      team: getSeatTeam(seat),
      text: getSeatName(match, seat),
      onPress: () => onSelect(seat),
    };
  }

  function selectMano(seat: number | null): void {
    guardTouches();
    void dispatch({ type: 'setMano', seat });
    if (seat !== null && playerCount === SEAT_COUNT) setManoSeat(seat);
    else onClose();
  }

  if (manoSeat !== null) {
    const opponents = getSeatTeam(getNextSeat(manoSeat));
    const selectNextSeat = (seat: number): void => {
      onClose();
      if (seat !== getNextSeat(manoSeat)) {
        void save(({ matches }) => matches.swapSeats(match, opponents));
      }
    };
    return (
      <>
        <SheetQuestion
          question={t('play.mano.nextQuestion', { name: getSeatName(match, manoSeat) })}
          detail={t('play.mano.nextDetail')}
        />
        <TeamChoices
          choices={ALL_SEATS.filter((seat) => getSeatTeam(seat) === opponents).map((seat) =>
            createChoice(seat, selectNextSeat),
          )}
        />
      </>
    );
  }

  // A team with no named player appears once, under its own name.
  const seats = ALL_SEATS.filter(
    (seat) => seat < 2 || match[`team${getSeatTeam(seat)}Players`].length > 0,
  );
  return (
    <>
      <SheetQuestion question={t('play.mano.question')} detail={t('play.mano.detail')} />
      <TeamChoices choices={seats.map((seat) => createChoice(seat, selectMano))} />
      {hand.manoSeat !== null && (
        <PillButton mode="text" label={t('play.mano.remove')} onPress={() => selectMano(null)} />
      )}
    </>
  );
}
