// The Scoreboard's header: back, the game counter and timer, Actions and the menu.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconAction } from '@/components/common/IconAction';
import { OverflowMenu } from '@/components/common/OverflowMenu';
import { TouchTarget } from '@/components/common/TouchTarget';
import { spacing, tabularFigures } from '@/theme';

import { TIGHT_FONT_SCALE_LIMIT } from '../keyMetrics';
import type { OpenOverlay } from '../sheets/BoardOverlays';
import { ElapsedTime } from './ElapsedTime';

interface BoardHeaderProps {
  game: number;
  pointsPerGame: number;
  onOpen: OpenOverlay;
  /** In landscape, the buttons that otherwise sit at the bottom. */
  children?: ReactNode;
}

export const BoardHeader = memo(function BoardHeader({
  game,
  pointsPerGame,
  onOpen,
  children,
}: BoardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !!children && styles.headerWithButtons]}>
      <IconAction icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText variant="titleLarge" role="heading" maxFontSizeMultiplier={TIGHT_FONT_SCALE_LIMIT}>
          {t('match.game', { game })}
        </AppText>
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={TIGHT_FONT_SCALE_LIMIT}
          style={tabularFigures}
        >
          {t('play.board.target', { points: pointsPerGame })} · <ElapsedTime />
        </AppText>
      </View>
      {children}
      <TouchTarget label={t('match.actions')} onPress={() => onOpen('log')} style={styles.actions}>
        <AppIcon name="format-list-bulleted" />
        {!children && (
          <AppText variant="labelMedium" maxFontSizeMultiplier={TIGHT_FONT_SCALE_LIMIT}>
            {t('match.actions')}
          </AppText>
        )}
      </TouchTarget>
      <OverflowMenu
        items={[
          { label: t('common.notes'), icon: 'note-text-outline', onPress: () => onOpen('notes') },
          {
            label: t('match.renameTeams'),
            icon: 'pencil-outline',
            onPress: () => onOpen('rename'),
          },
          {
            label: t('play.mano.menu'),
            icon: 'hand-back-right-outline',
            onPress: () => onOpen('mano'),
          },
          {
            label: t('play.board.abandon'),
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () => onOpen('abandon'),
          },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingHorizontal: 2 },
  headerWithButtons: { minHeight: 60 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
