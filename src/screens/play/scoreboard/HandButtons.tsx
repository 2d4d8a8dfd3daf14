// Count hand, Undo and ÓRDAGO.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconAction } from '@/components/common/IconAction';
import { PillButton } from '@/components/common/PillButton';
import { TouchTarget } from '@/components/common/TouchTarget';
import { useLiveMatch } from '@/hooks/appContexts';
import { type WindowShape } from '@/hooks/useWindowShape';
import { radius, spacing, useAppTheme } from '@/theme';

import { BOARD_FONT_SCALE_LIMIT, KEY_GAP, TIGHT_FONT_SCALE_LIMIT } from '../keyMetrics';
import type { OpenOverlay } from '../sheets/BoardOverlays';
import { useDispatch } from '../useDispatch';

interface HandButtonsProps {
  layout: WindowShape;
  canUndo: boolean;
  isCounting: boolean;
  onOpen: OpenOverlay;
}

export const HandButtons = memo(function HandButtons({
  layout,
  canUndo,
  isCounting,
  onOpen,
}: HandButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();
  const isLocked = useLiveMatch((liveMatch) => liveMatch.isInputLocked);
  const isTall = layout === 'tall';
  const undoProps = {
    icon: 'undo',
    label: t('play.board.undo'),
    disabled: !canUndo,
    onPress: () => dispatch({ type: 'undo' }),
  } as const;

  const countButton = (
    <PillButton
      icon={layout === 'compact' ? undefined : 'cards-outline'}
      label={t(isCounting ? 'play.board.continueCount' : 'play.board.countHand')}
      isCompact={!isTall}
      isLocked={isLocked}
      maxFontSizeMultiplier={isTall ? BOARD_FONT_SCALE_LIMIT : TIGHT_FONT_SCALE_LIMIT}
      onPress={() => onOpen('count')}
      style={layout === 'compact' && styles.fill}
    />
  );
  const ordagoButton = (
    <TouchTarget
      label={t('play.board.ordago')}
      isLocked={isLocked}
      onPress={() => onOpen('ordago')}
      style={[styles.ordago, isTall && styles.half, { borderColor: colors.goldOutline }]}
    >
      <AppText
        variant="titleLarge"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE_LIMIT}
        style={styles.ordagoText}
      >
        {t('play.board.ordago')}
      </AppText>
    </TouchTarget>
  );

  if (isTall) {
    return (
      <>
        {countButton}
        <View style={styles.tallRow}>
          <PillButton
            mode="outlined"
            maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
            style={styles.half}
            {...undoProps}
          />
          {ordagoButton}
        </View>
      </>
    );
  }
  return (
    <View style={styles.row}>
      <IconAction style={[styles.undo, { borderColor: colors.outline }]} {...undoProps} />
      {countButton}
      {ordagoButton}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  tallRow: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
  undo: { width: 56, borderWidth: 1 },
  ordago: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  ordagoText: { fontSize: 16, letterSpacing: 1.2 },
});
