// What the content of every Scoreboard sheet receives.
import type { MatchState } from '@/domain/scoring';

export interface BoardSheetProps {
  matchState: MatchState;
  onClose: () => void;
}
