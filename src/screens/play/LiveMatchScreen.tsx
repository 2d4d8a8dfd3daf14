// The match on the table: the Scoreboard while it is in progress, and End once it is won.
import { useEffect, type ReactNode } from 'react';

import { useLiveMatch } from '@/hooks/appContexts';
import type { ScreenProps } from '@/navigation/routes';

import { EndView } from './end/EndView';
import { Scoreboard } from './scoreboard/Scoreboard';

export function LiveMatchScreen({ navigation }: ScreenProps<'LiveMatch'>): ReactNode {
  const matchState = useLiveMatch((liveMatch) => liveMatch.matchState);
  const isAbandoned = matchState === null;

  useEffect(() => {
    if (isAbandoned) navigation.goBack();
  }, [isAbandoned, navigation]);

  if (!matchState) return null;
  const { winner } = matchState.match;
  if (!winner) return <Scoreboard matchState={matchState} />;
  return (
    <EndView
      matchState={matchState}
      winner={winner}
      onOpenSetup={(initialSetup) => navigation.replace('MatchSetup', { initialSetup })}
      onDone={() => navigation.popTo('Tabs', { screen: 'History' })}
    />
  );
}
