// Back and Next under a page. The last page has Done instead of Next.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/common/PillButton';
import { spacing } from '@/theme';

interface PageButtonsProps {
  pageIndex: number;
  pageCount: number;
  onOpenPage: (pageIndex: number) => void;
  onFinish: () => void;
}

export function PageButtons({
  pageIndex,
  pageCount,
  onOpenPage,
  onFinish,
}: PageButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isLastPage = pageIndex === pageCount - 1;
  return (
    <View style={styles.row}>
      <PillButton
        mode="outlined"
        label={t('learn.reader.back')}
        accessibilityLabel={t('learn.reader.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onOpenPage(pageIndex - 1)}
        maxFontSizeMultiplier={1.5}
        style={styles.button}
      />
      <PillButton
        label={t(isLastPage ? 'common.done' : 'learn.reader.next')}
        onPress={isLastPage ? onFinish : () => onOpenPage(pageIndex + 1)}
        maxFontSizeMultiplier={1.5}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
