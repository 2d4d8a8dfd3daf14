// A player's best partner or toughest rival, with the record between the two.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { HeadToHead } from '@/domain/player';
import { spacing } from '@/theme';

const APPEARANCE_BY_KIND = {
  partner: { titleKey: 'bestPartner', icon: 'handshake-outline', color: 'primary' },
  rival: { titleKey: 'toughestRival', icon: 'sword-cross', color: 'teamA' },
} as const;

/** At normal text size. Two cards that do not fit side by side are stacked. */
const MIN_CARD_WIDTH = 150;

interface HeadToHeadCardProps {
  kind: keyof typeof APPEARANCE_BY_KIND;
  headToHead: HeadToHead;
}

export function HeadToHeadCard({ kind, headToHead }: HeadToHeadCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { name, won, lost } = headToHead;
  const { titleKey, icon, color } = APPEARANCE_BY_KIND[kind];
  const title = t(`players.profile.${titleKey}`);
  const record = t(`players.profile.${kind}Record`, { won, lost, played: won + lost });
  return (
    <SurfaceCard
      accessible
      aria-label={`${title}: ${name}. ${record}`}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <View style={styles.title}>
        <AppIcon name={icon} size={18} color={color} />
        <AppText variant="labelMedium" color={color}>
          {title}
        </AppText>
      </View>
      <AppText variant="titleLarge">{name}</AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {record}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
