// What can leave the phone, and when.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { DetailScaffold } from '@/components/common/DetailScaffold';
import { ScrollBody } from '@/components/common/ScrollBody';
import { spacing } from '@/theme';

import { FactRow } from './FactRow';
import { SettingsSection } from './SettingsSection';

const ICON_BY_TOPIC = {
  summary: 'share-variant-outline',
  standings: 'trophy-outline',
  backupFile: 'database-export-outline',
  map: 'map-outline',
  openInMaps: 'open-in-new',
  location: 'map-marker-outline',
  speech: 'volume-high',
  systemBackup: 'cloud-outline',
} as const satisfies Record<string, IconName>;

type Topic = keyof typeof ICON_BY_TOPIC;

const ON_TAP_TOPICS: Topic[] = ['summary', 'standings', 'backupFile', 'map', 'openInMaps'];
const PHONE_TOPICS: Topic[] = ['location', 'speech', 'systemBackup'];

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  function renderTopic(topic: Topic): ReactElement {
    return (
      <FactRow
        key={topic}
        icon={ICON_BY_TOPIC[topic]}
        title={t(`settings.privacy.${topic}.title`)}
        text={t(`settings.privacy.${topic}.text`)}
      />
    );
  }

  return (
    <DetailScaffold title={t('settings.privacy.title')}>
      <ScrollBody>
        <View style={styles.introduction}>
          <IconBadge icon="shield-lock-outline" size={64} />
          <AppText variant="headlineSmall" align="center">
            {t('settings.privacy.headline')}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('settings.privacy.introduction')}
          </AppText>
        </View>
        <SettingsSection title={t('settings.privacy.onTap')}>
          {ON_TAP_TOPICS.map(renderTopic)}
        </SettingsSection>
        <SettingsSection title={t('settings.privacy.byPhone')}>
          {PHONE_TOPICS.map(renderTopic)}
        </SettingsSection>
      </ScrollBody>
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
