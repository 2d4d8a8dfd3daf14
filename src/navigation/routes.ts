// The routes and their parameters.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { MatchSetup } from '@/domain/matchSetup';

export type TabParams = {
  Play: undefined;
  History: undefined;
  Leagues: undefined;
  Players: undefined;
  Learn: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MatchSetup: { initialSetup: Partial<MatchSetup> } | undefined;
  /** The Scoreboard while the match is in progress, and the End screen once it is won. */
  LiveMatch: undefined;
  MatchDetail: { matchId: string };
  /** With `leagueId`, only that league's matches. */
  PlayerProfile: { playerId: string; leagueId?: string };
  /** Creates a league, or edits the one with `leagueId`. */
  LeagueForm: { leagueId: string } | undefined;
  LeagueDetail: { leagueId: string };
  FixtureSetup: { leagueId: string };
  RecordResult: { leagueId: string; fixtureId?: string } | { matchId: string };
  Settings: undefined;
  About: undefined;
  Privacy: undefined;
  Backup: undefined;
  Reader: { documentId: 'guide' | 'rules' | 'signals'; pageIndex?: number };
  HandComparer: undefined;
  Practice: undefined;
};

export type ScreenProps<RouteName extends keyof StackParams> = StackScreenProps<
  StackParams,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Pick<StackParams, keyof StackParams> {
      Tabs: StackParams['Tabs'];
    }
  }
}
