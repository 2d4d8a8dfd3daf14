// Settles the current game with an accepted órdago.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/common/PillButton';
import { TEAMS } from '@/domain/match';

import { useDispatch } from '../useDispatch';
import type { BoardSheetProps } from './sheetProps';
import { SheetQuestion } from './SheetQuestion';
import { TeamChoices } from './TeamChoices';

export function OrdagoSheet({ matchState: { match }, onClose }: BoardSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <SheetQuestion
        question={t('play.board.ordagoQuestion')}
        detail={t('play.board.ordagoDetail')}
      />
      <TeamChoices
        choices={TEAMS.map((team) => ({
          team,
          text: match[`team${team}Name`],
          label: t('play.board.ordagoWinner', { team: match[`team${team}Name`] }),
          onPress() {
            onClose();
            void dispatch({ type: 'winOrdago', team });
          },
        }))}
      />
      <PillButton mode="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
