// One scrolling page of a document. It opens at the target section and marks its heading.
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { DocumentPage } from '@/domain/learnDocument';
import { spacing, useAppTheme } from '@/theme';

import { DocumentBlockView } from './DocumentBlockView';

interface ReaderPageProps {
  page: DocumentPage;
  caption: string;
  targetSectionIndex: number;
  footer: ReactNode;
}

export function ReaderPage({
  page,
  caption,
  targetSectionIndex,
  footer,
}: ReaderPageProps): ReactElement {
  const { colors } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToTarget(offset: number): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: offset - spacing.sm, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={styles.content}>
      {page.sections.map(({ title, blocks }, sectionIndex) => {
        const isTarget = sectionIndex === targetSectionIndex && title !== null;
        return (
          <View
            key={sectionIndex}
            style={styles.section}
            onLayout={
              isTarget ? ({ nativeEvent }) => scrollToTarget(nativeEvent.layout.y) : undefined
            }
          >
            {title === null ? (
              <View>
                <AppText variant="bodySmall" color="onSurfaceVariant">
                  {caption}
                </AppText>
                <AppText variant="headlineLarge" role="heading" maxFontSizeMultiplier={1.5}>
                  {page.title}
                </AppText>
              </View>
            ) : (
              <AppText
                variant="titleLarge"
                role="heading"
                color={isTarget ? 'onGold' : 'onSurface'}
                style={isTarget && [styles.targetHeading, { backgroundColor: colors.gold }]}
              >
                {title}
              </AppText>
            )}
            {blocks.map((block, blockIndex) => (
              <DocumentBlockView key={blockIndex} block={block} />
            ))}
          </View>
        );
      })}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xs },
  section: { gap: spacing.md },
  targetHeading: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
});
