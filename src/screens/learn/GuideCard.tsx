// The entry to the Beginner's Guide, with the step that the user has reached.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpanishCard } from '@/components/artwork/SpanishCard';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { PressableCard } from '@/components/common/SurfaceCard';
import { useSettings } from '@/stores/settingsStore';
import { spacing, useAppTheme } from '@/theme';

import { clampPageIndex, useDocumentPages } from './learnDocuments';
import { PageProgress } from './reader/PageProgress';

interface GuideCardProps {
  onPress: () => void;
}

export function GuideCard({ onPress }: GuideCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const pages = useDocumentPages('guide');
  const pageIndex = clampPageIndex(
    useSettings((settings) => settings.guidePageIndex),
    pages,
  );
  const title = t('learn.documents.guide');
  const status = t(pageIndex === 0 ? 'learn.home.startGuide' : 'learn.home.continueGuide', {
    number: pageIndex + 1,
    total: pages.length,
  });
  return (
    <PressableCard
      label={`${title}, ${status}`}
      onPress={onPress}
      style={{ backgroundColor: colors.felt, borderColor: colors.felt }}
    >
      <View style={styles.figures}>
        <View style={styles.leftFigure}>
          <SpanishCard rank={10} suit="bastos" width={66} />
        </View>
        <SpanishCard rank={11} suit="copas" width={66} />
        <View style={styles.rightFigure}>
          <SpanishCard rank={12} suit="espadas" width={66} />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="headlineSmall" color="onFelt">
            {title}
          </AppText>
          <AppText color="onFelt">{status}</AppText>
        </View>
        <AppIcon name="chevron-right" color="onFelt" />
      </View>
      {pageIndex > 0 && (
        <PageProgress
          pageIndex={pageIndex}
          pageCount={pages.length}
          color="gold"
          trackColor="outline"
        />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  leftFigure: { transform: [{ translateY: 6 }, { rotate: '-8deg' }] },
  rightFigure: { transform: [{ translateY: 6 }, { rotate: '8deg' }] },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
