// The Play tab: resume the match in progress or start one, and see the last result.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/common/Badges';
import { NavigationCard } from '@/components/common/NavigationCard';
import { QueryView } from '@/components/common/QueryView';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TabScaffold } from '@/components/common/TabScaffold';
import { MatchCard } from '@/components/match/MatchCard';
import type { Match } from '@/domain/match';
import { createRematchSetup } from '@/domain/matchSetup';
import { useLiveMatch, useSession } from '@/hooks/appContexts';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { NewMatchCard } from './home/NewMatchCard';
import { ResumeCard } from './home/ResumeCard';
import { useStartMatch } from './useStartMatch';

/** A covered Play screen does not follow the score, so a tap on the Scoreboard does not render it. */
function useMatchInProgress(): Match | null {
  const { liveMatchStore } = useSession();
  const isFocused = useIsFocused();
  const followedState = useLiveMatch(({ matchState }) => (isFocused ? matchState : null));
  const match = (followedState ?? liveMatchStore.getState().matchState)?.match;
  return match?.status === 'in_progress' ? match : null;
}

export function PlayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startMatch = useStartMatch();
  const matchInProgress = useMatchInProgress();
  const lastMatchQuery = useRepositoryQuery(['lastMatch'], ({ matches }) =>
    matches.findLastMatch(),
  );

  async function playAgain(lastMatch: Match): Promise<void> {
    const setup = { ...createRematchSetup(lastMatch), rematchOf: null };
    const outcome = await startMatch(setup);
    if (outcome === 'started') navigation.navigate('LiveMatch');
    if (outcome === 'invalid') navigation.navigate('MatchSetup', { initialSetup: setup });
  }

  function renderLastMatch(lastMatch: Match): ReactElement {
    return (
      <>
        {!matchInProgress && (
          <NavigationCard
            leading={<IconBadge icon="replay" />}
            title={t('play.playAgain')}
            subtitle={t('play.playAgainDetail', {
              teamA: lastMatch.teamAName,
              teamB: lastMatch.teamBName,
              points: lastMatch.pointsPerGame,
            })}
            onPress={() => playAgain(lastMatch)}
          />
        )}
        <SectionHeading>{t('play.lastMatch')}</SectionHeading>
        <MatchCard match={lastMatch} />
      </>
    );
  }

  const guideCard = (
    <NavigationCard
      leading={<IconBadge icon="book-open-page-variant-outline" />}
      title={t('play.learnTitle')}
      subtitle={t('play.learnDetail')}
      onPress={() => navigation.navigate('Reader', { documentId: 'guide' })}
    />
  );

  return (
    <TabScaffold title={t('play.appName')}>
      <ScrollBody>
        {matchInProgress ? (
          <ResumeCard match={matchInProgress} onResume={() => navigation.navigate('LiveMatch')} />
        ) : (
          <NewMatchCard onPress={() => navigation.navigate('MatchSetup')} />
        )}
        <QueryView query={lastMatchQuery}>
          {(lastMatch) => (lastMatch ? renderLastMatch(lastMatch) : guideCard)}
        </QueryView>
      </ScrollBody>
    </TabScaffold>
  );
}
