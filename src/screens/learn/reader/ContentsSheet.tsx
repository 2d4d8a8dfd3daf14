// The table of contents: every page, and the sections of the current one.
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Sheet } from '@/components/common/Sheet';
import { TouchTarget } from '@/components/common/TouchTarget';
import type { DocumentPage, DocumentPosition } from '@/domain/learnDocument';
import { radius, spacing, useAppTheme } from '@/theme';

interface ContentsSheetProps {
  isOpen: boolean;
  pages: readonly DocumentPage[];
  currentPageIndex: number;
  onOpen: (position: DocumentPosition) => void;
  onDismiss: () => void;
}

const NUMBER_WIDTH = 24;

export function ContentsSheet({
  isOpen,
  pages,
  currentPageIndex,
  onOpen,
  onDismiss,
}: ContentsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Sheet isOpen={isOpen} onDismiss={onDismiss}>
      <SectionHeading>{t('learn.reader.contents')}</SectionHeading>
      <View>
        {pages.map((page, pageIndex) => {
          const isCurrent = pageIndex === currentPageIndex;
          return (
            <Fragment key={page.title}>
              <TouchTarget
                label={page.title}
                accessibilityState={{ selected: isCurrent }}
                onPress={() => onOpen({ pageIndex, sectionIndex: 0 })}
                style={[styles.row, isCurrent && { backgroundColor: colors.primaryContainer }]}
              >
                <AppText variant="titleSmall" color="primary" align="right" style={styles.number}>
                  {pageIndex + 1}
                </AppText>
                <AppText variant="labelLarge" style={styles.title}>
                  {page.title}
                </AppText>
              </TouchTarget>
              {isCurrent &&
                page.sections.map(
                  ({ title }, sectionIndex) =>
                    title !== null && (
                      <TouchTarget
                        key={title}
                        label={title}
                        onPress={() => onOpen({ pageIndex, sectionIndex })}
                        style={[styles.row, styles.sectionRow]}
                      >
                        <AppText color="onSurfaceVariant" style={styles.title}>
                          {title}
                        </AppText>
                      </TouchTarget>
                    ),
                )}
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  sectionRow: { marginLeft: NUMBER_WIDTH + spacing.xl },
  number: { minWidth: NUMBER_WIDTH },
  title: { flex: 1 },
});
