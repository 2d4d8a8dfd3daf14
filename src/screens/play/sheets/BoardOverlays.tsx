// The Scoreboard's sheets and dialogs, of which at most one is open.
import type { ReactElement } from 'react';

import { Sheet } from '@/components/common/Sheet';
import { RenameTeamsDialog } from '@/components/match/RenameTeamsDialog';
import type { Lance } from '@/domain/action';
import type { MatchState } from '@/domain/scoring';
import { useLastValue } from '@/hooks/useLastValue';
import { useWindowShape } from '@/hooks/useWindowShape';

import { AbandonDialog } from './AbandonDialog';
import { CountSheet } from './CountSheet';
import { LanceSheet } from './LanceSheet';
import { LogSheet } from './LogSheet';
import { ManoSheet } from './ManoSheet';
import { NotesDialog } from './NotesDialog';
import { OrdagoSheet } from './OrdagoSheet';

type SheetName = Lance | 'count' | 'ordago' | 'mano' | 'log';
export type OverlayName = SheetName | 'notes' | 'rename' | 'abandon';
export type OpenOverlay = (overlay: OverlayName) => void;

const LANDSCAPE_SHEET_WIDTH = 720;

interface BoardOverlaysProps {
  matchState: MatchState;
  overlay: OverlayName | null;
  onChange: (overlay: OverlayName | null) => void;
}

export function BoardOverlays({ matchState, overlay, onChange }: BoardOverlaysProps): ReactElement {
  const { match } = matchState;
  const isLandscape = useWindowShape() === 'landscape';
  const isDialog = overlay === 'notes' || overlay === 'rename' || overlay === 'abandon';
  const openSheet = isDialog ? null : overlay;
  const sheetName = useLastValue(openSheet);
  const closeOverlay = (): void => onChange(null);

  function renderSheet(name: SheetName): ReactElement {
    const sheetProps = { matchState, onClose: closeOverlay };
    switch (name) {
      case 'count':
        return <CountSheet {...sheetProps} />;
      case 'ordago':
        return <OrdagoSheet {...sheetProps} />;
      case 'mano':
        return <ManoSheet {...sheetProps} />;
      case 'log':
        return <LogSheet {...sheetProps} />;
      default:
        return <LanceSheet lance={name} {...sheetProps} />;
    }
  }

  return (
    <>
      {sheetName && (
        <Sheet
          key={sheetName}
          isOpen={openSheet !== null}
          onDismiss={closeOverlay}
          hasList={sheetName === 'log'}
          maxWidth={isLandscape ? LANDSCAPE_SHEET_WIDTH : undefined}
        >
          {renderSheet(sheetName)}
        </Sheet>
      )}
      {overlay === 'notes' && <NotesDialog match={match} onDismiss={closeOverlay} />}
      {overlay === 'rename' && <RenameTeamsDialog match={match} onDismiss={closeOverlay} />}
      {overlay === 'abandon' && <AbandonDialog matchId={match.id} onDismiss={closeOverlay} />}
    </>
  );
}
