// Hands in order from the mano, with a badge for each lance that a hand wins.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IllustrationOf } from '@/domain/illustrations';
import { spacing } from '@/theme';

import { CardRow } from '../CardRow';
import { describeCards } from '../learnText';
import { WinnerBadge } from '../WinnerBadge';
import { FeltPanel } from './FeltPanel';

export function HandsIllustration({ hands }: IllustrationOf<'hands'>): ReactElement {
  const { t } = useTranslation();
  const lanceCount = hands.flatMap((hand) => hand.wonLances).length;
  return (
    <FeltPanel>
      {hands.map(({ cards, label, wonLances }, index) => (
        <View key={index} style={[styles.hand, lanceCount === 0 && styles.centeredHand]}>
          {label !== '' && (
            <AppText variant="labelMedium" color="onFelt">
              {label}
            </AppText>
          )}
          <View style={styles.row}>
            <View
              accessible
              role="img"
              aria-label={describeCards(t, cards)}
              style={lanceCount === 0 ? styles.fullWidthCards : styles.cards}
            >
              <CardRow cards={cards} />
            </View>
            {wonLances.length > 0 && (
              <View style={styles.badges}>
                {wonLances.map((lance) => (
                  <WinnerBadge
                    key={lance}
                    label={lanceCount === 1 ? t('learn.wins') : t(`match.lance.${lance}`)}
                  />
                ))}
              </View>
            )}
          </View>
        </View>
      ))}
    </FeltPanel>
  );
}

const styles = StyleSheet.create({
  hand: { gap: 6, width: '100%', maxWidth: 400, alignSelf: 'center' },
  centeredHand: { maxWidth: 272 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cards: { width: '69%' },
  fullWidthCards: { width: '100%' },
  badges: { gap: spacing.xs },
});
