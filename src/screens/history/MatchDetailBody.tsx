// The cards and notes of a saved match, as the header of its virtualised action log.
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListBody } from '@/components/common/ListBody';
import { SectionHeading } from '@/components/common/SectionHeading';
import { ActionLogRow } from '@/components/match/ActionLogRow';
import { NotesField } from '@/components/match/NotesField';
import type { Action } from '@/domain/action';
import { getLogRows } from '@/domain/gameLog';
import type { Match } from '@/domain/match';
import { useNotesDraft } from '@/hooks/useNotesDraft';
import { spacing } from '@/theme';

import { GameChartCard } from './GameChartCard';
import { LanceTotalsCard } from './LanceTotalsCard';
import { LocationCard } from './LocationCard';
import { RecordedResultCard } from './RecordedResultCard';
import { ResultCard } from './ResultCard';

interface MatchNotesProps {
  match: Match;
}

/** Holds the draft, so that a keystroke renders neither the charts nor the log. */
function MatchNotes({ match }: MatchNotesProps): ReactElement {
  return <NotesField draft={useNotesDraft(match)} />;
}

interface MatchDetailBodyProps {
  match: Match;
  actions: Action[];
}

export function MatchDetailBody({ match, actions }: MatchDetailBodyProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => getLogRows(actions, 'oldestFirst'), [actions]);
  const isLive = match.source === 'live';

  const header = (
    <View style={styles.header}>
      <ResultCard match={match} />
      {isLive ? (
        <>
          <GameChartCard match={match} actions={actions} />
          <LanceTotalsCard match={match} actions={actions} />
          <LocationCard location={match.location} />
        </>
      ) : (
        <RecordedResultCard matchId={match.id} />
      )}
      <SectionHeading>{t('common.notes')}</SectionHeading>
      <MatchNotes match={match} />
      {isLive && <SectionHeading>{t('match.actions')}</SectionHeading>}
      {isLive && rows.length === 0 && (
        <AppText color="onSurfaceVariant">{t('history.detail.emptyLog')}</AppText>
      )}
    </View>
  );

  return (
    <ListBody
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ActionLogRow row={item} match={match} />}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
