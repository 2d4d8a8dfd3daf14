// The matches that are over, newest first, grouped by month and paged from SQL.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListBody } from '@/components/common/ListBody';
import { PillButton } from '@/components/common/PillButton';
import { LoadingView, QueryView } from '@/components/common/QueryView';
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

interface NextPageViewProps {
  hasFailed: boolean;
  onRetry: () => void;
}

function NextPageView({ hasFailed, onRetry }: NextPageViewProps): ReactElement {
  const { t } = useTranslation();
  if (!hasFailed) return <LoadingView />;
  return (
    <View style={styles.failure}>
      <AppText role="alert" color="onSurfaceVariant" align="center">
        {t('history.olderMatchesFailed')}
      </AppText>
      <PillButton
        isCompact
        mode="tonal"
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </View>
  );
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

  const { data, refetch, isError, isFetchNextPageError } = query;

  async function loadNextPage(): Promise<void> {
    // Fetching a page cancels a reload in flight, which would leave stale rows, so that goes first.
    if (query.isRefetching) await refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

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
    <QueryView query={{ data, refetch, isError: isError && !isFetchNextPageError }}>
      {(matches) =>
        matches.length === 0 ? (
          emptyView
        ) : (
          <ListBody
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => renderRow(matches, item, index)}
            onEndReached={() => query.hasNextPage && loadNextPage()}
            onEndReachedThreshold={2}
            ListHeaderComponent={header}
            ListFooterComponent={
              query.hasNextPage ? (
                <NextPageView
                  hasFailed={isFetchNextPageError && !query.isFetching}
                  onRetry={loadNextPage}
                />
              ) : null
            }
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  row: { gap: spacing.sm, paddingBottom: spacing.md },
});
