// A search field over a page. Results cover the page while there is a query.
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignalFace } from '@/components/artwork/SignalFace';
import { AppText } from '@/components/common/AppText';
import { EmptyListView } from '@/components/common/EmptyListView';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SearchField } from '@/components/common/SearchField';
import { PressableCard } from '@/components/common/SurfaceCard';
import { createSearchIndex, searchDocument } from '@/domain/documentSearch';
import type { DocumentPage, DocumentPosition } from '@/domain/learnDocument';
import { spacing } from '@/theme';

interface SearchablePageProps {
  pages: readonly DocumentPage[];
  query: string;
  onChangeQuery: (query: string) => void;
  onOpen: (position: DocumentPosition) => void;
  children: ReactNode;
}

export function SearchablePage({
  pages,
  query,
  onChangeQuery,
  onOpen,
  children,
}: SearchablePageProps): ReactElement {
  const { t } = useTranslation();
  const searchIndex = useMemo(() => createSearchIndex(pages), [pages]);
  const results = searchDocument(searchIndex, query);
  const isSearching = query.trim() !== '';
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('learn.reader.search')}
          value={query}
          autoCapitalize="none"
          onChangeText={onChangeQuery}
          onSubmitEditing={() => results[0] && onOpen(results[0])}
        />
      </View>
      {isSearching && results.length === 0 && (
        <EmptyListView
          illustration={<SignalFace gesture="liftShoulders" size={112} />}
          message={t('learn.reader.noResults')}
          detail={t('learn.reader.noResultsHint')}
        />
      )}
      {results.length > 0 && (
        <ScrollBody style={styles.results}>
          {results.map((result, index) => (
            <PressableCard
              key={index}
              label={`${result.title}, ${result.pageTitle}`}
              accessibilityHint={result.excerpt}
              onPress={() => onOpen(result)}
              style={styles.result}
            >
              {result.pageTitle !== result.title && (
                <AppText variant="labelSmall" color="primary">
                  {result.pageTitle}
                </AppText>
              )}
              <AppText variant="titleLarge">{result.title}</AppText>
              {result.excerpt !== '' && (
                <AppText color="onSurfaceVariant" numberOfLines={4}>
                  {result.excerpt}
                </AppText>
              )}
            </PressableCard>
          ))}
        </ScrollBody>
      )}
      {/* The page stays mounted, so that clearing the query does not parse its Markdown again. */}
      <View style={isSearching ? styles.hiddenPage : styles.page}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  results: { gap: spacing.sm },
  result: { gap: 2, paddingVertical: spacing.md },
  page: { flex: 1 },
  hiddenPage: { display: 'none' },
});
