// The table from above: four numbered seats in team colours and the anticlockwise turn.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CardFan } from '@/components/artwork/CardFan';
import { AppText } from '@/components/common/AppText';
import type { IllustrationOf } from '@/domain/illustrations';
import { spacing, useAppTheme } from '@/theme';

import { SeatDisc } from '../SeatDisc';
import { FeltPanel } from './FeltPanel';

/** The bottom-right quarter of the turn, pointing from the bottom seat to the right one. */
const ARROW_PATH = 'M82 136A68 68 0 0 0 136 82M128 88l8-6 4 9';

export function SeatsIllustration({ labels }: IllustrationOf<'seats'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  function renderSeat(seatIndex: number): ReactElement {
    return (
      <View style={styles.seat}>
        <SeatDisc
          seatIndex={seatIndex}
          size={40}
          style={{ borderWidth: 3, borderColor: seatIndex === 0 ? colors.gold : colors.onFelt }}
        />
        <AppText variant="labelMedium" color="onFelt" maxFontSizeMultiplier={1.2}>
          {labels[seatIndex]}
        </AppText>
      </View>
    );
  }

  return (
    <FeltPanel
      accessible
      role="img"
      aria-label={t('learn.seatsDescription', { seats: labels.join(', ') })}
      style={styles.panel}
    >
      {renderSeat(2)}
      <View style={styles.middleRow}>
        {renderSeat(3)}
        <View style={styles.table}>
          <Svg width="100%" height="100%" viewBox="0 0 140 140" style={StyleSheet.absoluteFill}>
            {[0, 90, 180, 270].map((angle) => (
              <Path
                key={angle}
                d={ARROW_PATH}
                transform={`translate(3.5 3.5) scale(0.95) rotate(${angle} 70 70)`}
                fill="none"
                stroke={colors.gold}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
          <CardFan width={108} />
        </View>
        {renderSeat(1)}
      </View>
      {renderSeat(0)}
    </FeltPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.xs },
  middleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  table: { width: 148, height: 148, alignItems: 'center', justifyContent: 'center' },
  seat: { minWidth: 64, flexShrink: 1, alignItems: 'center', gap: 2 },
});
