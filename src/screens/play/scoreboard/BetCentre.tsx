// The four lance chips, each with its Envido key, which shows the bet waiting for the count.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import { LANCES, type Lance } from '@/domain/action';
import type { HandState, LanceState } from '@/domain/hand';
import type { TeamNames } from '@/domain/match';
import { useLiveMatch } from '@/hooks/appContexts';
import { radius, useAppTheme } from '@/theme';

import { KEY_GAP, TIGHT_FONT_SCALE_LIMIT } from '../keyMetrics';
import { getChipName } from '../playText';
import type { OpenOverlay } from '../sheets/BoardOverlays';
import { useDispatch } from '../useDispatch';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: TIGHT_FONT_SCALE_LIMIT } as const;

interface BetCentreProps extends TeamNames {
  lances: HandState['lances'];
  /** Puts each Envido key beside its chip instead of under it. */
  isSingleRow: boolean;
  onOpen: OpenOverlay;
}

export const BetCentre = memo(function BetCentre({
  lances,
  isSingleRow,
  onOpen,
  ...teamNames
}: BetCentreProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();
  const isLocked = useLiveMatch((liveMatch) => liveMatch.isInputLocked);

  function getKeyAppearance({ stake, takenBy }: LanceState): {
    fill: string;
    content: ReactElement;
    valueText?: string;
  } {
    if (takenBy) {
      return {
        fill: colors[`team${takenBy}Container`],
        content: <TeamSuitIcon team={takenBy} size={24} />,
        valueText: t('play.board.takenBy', { team: teamNames[`team${takenBy}Name`] }),
      };
    }
    if (stake > 0) {
      return {
        fill: colors.gold,
        content: (
          <AppText variant="displaySmall" color="onGold" {...TEXT_PROPS}>
            {stake}
          </AppText>
        ),
        valueText: t('play.board.held', { stake }),
      };
    }
    return {
      fill: colors.surfaceVariant,
      content: (
        <AppText variant="bodySmall" color="onSurfaceVariant" {...TEXT_PROPS}>
          {t('play.board.envido')}
        </AppText>
      ),
    };
  }

  function renderLance(lance: Lance): ReactElement {
    const name = getChipName(lance, t);
    const { fill, content, valueText } = getKeyAppearance(lances[lance]);
    const borderColor = lances[lance].stake > 0 ? colors.goldOutline : colors.outlineVariant;
    return (
      <View
        key={lance}
        style={[
          styles.lance,
          isSingleRow && styles.sideBySide,
          lance === 'juego' && styles.wide,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        <TouchTarget
          label={name}
          isLocked={isLocked}
          onPress={() => onOpen(lance)}
          style={styles.key}
        >
          <AppText variant="labelMedium" {...TEXT_PROPS}>
            {name}
          </AppText>
        </TouchTarget>
        <TouchTarget
          label={t('play.board.envidoOn', { lance: name })}
          aria-valuetext={valueText}
          isLocked={isLocked}
          onPress={() => dispatch({ type: 'addEnvido', lance })}
          style={[styles.key, { backgroundColor: fill }]}
        >
          {content}
        </TouchTarget>
      </View>
    );
  }

  return <View style={styles.row}>{LANCES.map(renderLance)}</View>;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  lance: { flex: 1, borderWidth: 1, borderRadius: radius.key, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  wide: { flex: 1.35 },
  key: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
