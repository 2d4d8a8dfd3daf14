// The matches that are over, newest first, grouped by month and paged from SQL.
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { SectionHeading } from '@/components/common/SectionHeading';
import type { Match } from '@/domain/match';
import { useSession } from '@/hooks/appContexts';
import { useFormatters } from '@/hooks/useFormatters';
import {
  HISTORY_PAGE_SIZE,
  type HistoryCursor,
  type MatchFilter,
} from '@/services/storage/historyRepository';
import { spacing } from '@/theme';

import { MatchCard } from './MatchCard';

interface MatchListProps {
  filter: MatchFilter;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Replaces the whole list, header included, when no match passes the filter. */
  emptyView: ReactElement;
  renderMatch?: (match: Match) => ReactElement;
}

function renderMatchCard(match: Match): ReactElement {
  return <MatchCard match={match} />;
}

export function MatchList({
  filter,
  header,
  emptyView,
  renderMatch = renderMatchCard,
}: MatchListProps): ReactElement {
  const { repositories } = useSession();
  const { formatMonth } = useFormatters();
  const query = useInfiniteQuery({
    queryKey: ['matches', filter],
    queryFn: ({ pageParam }) => repositories.history.listMatches(filter, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => (page.length === HISTORY_PAGE_SIZE ? page.at(-1) : undefined),
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
  });

  function renderRow(matches: Match[], match: Match, index: number): ReactElement {
    const month = formatMonth(match.startedAt);
    const previousMatch = matches[index - 1];
    const startsMonth = !previousMatch || formatMonth(previousMatch.startedAt) !== month;
    return (
      <View style={styles.row}>
        {startsMonth && <SectionHeading>{month}</SectionHeading>}
        {renderMatch(match)}
      </View>
    );
  }

  return (
    <QueryView query={query}>
      {(matches) =>
        matches.length === 0 ? (
          emptyView
        ) : (
          <FlashList
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => renderRow(matches, item, index)}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  row: { gap: spacing.sm, paddingBottom: spacing.md },
});
