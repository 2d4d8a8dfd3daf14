// The live action log, newest first.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { PillButton } from '@/components/common/PillButton';
import { ActionLogRow } from '@/components/match/ActionLogRow';
import { getLogRows, type LogRow } from '@/domain/gameLog';
import { spacing } from '@/theme';

import type { BoardSheetProps } from './sheetProps';

const INITIAL_ROW_COUNT = 20;

export function LogSheet({ matchState, onClose }: BoardSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={styles.header}>
        <AppText variant="headlineMedium" role="heading">
          {t('match.actions')}
        </AppText>
        <PillButton isCompact mode="text" label={t('common.done')} onPress={onClose} />
      </View>
      <BottomSheetFlatList<LogRow>
        data={getLogRows(matchState.actions, 'newestFirst')}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ActionLogRow row={item} match={matchState.match} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListEmptyComponent={
          <View style={styles.empty}>
            <IconBadge icon="format-list-bulleted" size={64} />
            <AppText color="onSurfaceVariant" align="center">
              {t('match.log.empty')}
            </AppText>
          </View>
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
  },
  empty: { alignItems: 'center', gap: spacing.lg, padding: spacing.xxl },
});
