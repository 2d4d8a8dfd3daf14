// The head of a profile: totals, recent form, best partner and toughest rival.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { PlayerProfile } from '@/domain/player';
import { spacing } from '@/theme';

import { HeadToHeadCard } from './HeadToHeadCard';
import { RecentForm } from './RecentForm';

const STATISTIC_NAMES = ['played', 'won', 'lost', 'winPct'] as const;

interface ProfileSummaryProps {
  profile: PlayerProfile;
}

export function ProfileSummary({ profile }: ProfileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { recentForm, bestPartner, toughestRival } = profile;
  return (
    <View style={styles.summary}>
      <SurfaceCard>
        <View style={styles.statistics}>
          {STATISTIC_NAMES.map((name) => (
            <View
              key={name}
              accessible
              aria-label={`${t(`players.profile.${name}`)}: ${profile[name]}`}
              style={styles.statistic}
            >
              <AppText
                variant="displaySmall"
                color={name === 'winPct' ? 'primary' : 'onSurface'}
                style={styles.figure}
              >
                {profile[name]}
              </AppText>
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {t(`players.profile.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
        {recentForm.length > 0 && <RecentForm outcomes={recentForm} />}
      </SurfaceCard>
      <View style={styles.headToHeads}>
        {bestPartner && <HeadToHeadCard kind="partner" headToHead={bestPartner} />}
        {toughestRival && <HeadToHeadCard kind="rival" headToHead={toughestRival} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: { flexGrow: 1, alignItems: 'center', minWidth: 60 },
  figure: { fontSize: 32, lineHeight: 38 },
  headToHeads: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
