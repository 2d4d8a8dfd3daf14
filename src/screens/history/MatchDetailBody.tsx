// The cards and notes of a saved match, as the header of its virtualised action log.
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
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

/** Leaves room under the notes for their counter. */
const KEYBOARD_CLEARANCE = 64;

/** Its identity must be stable: FlashList remounts its content, and the notes, when it changes. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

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
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ActionLogRow row={item} match={match} />}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md },
});
