// Shows a query's loading and failed states, and hands its data to the children once loaded.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '@/theme';

import { IconBadge } from './Badges';
import { EmptyListView } from './EmptyListView';

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyListView
        illustration={<IconBadge icon="alert-outline" size={72} />}
        message={t('common.loadFailed')}
        detail={t('common.loadFailedHint')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <LoadingView /> : children(query.data);
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
