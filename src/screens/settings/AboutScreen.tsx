// The app's name, version and credits.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFan } from '@/components/artwork/CardFan';
import { AppText } from '@/components/common/AppText';
import { DetailScaffold } from '@/components/common/DetailScaffold';
import { ScrollBody } from '@/components/common/ScrollBody';
import { useServices } from '@/hooks/appContexts';
import { radius, spacing, useAppTheme } from '@/theme';

import { FactRow } from './FactRow';
import { SettingsSection } from './SettingsSection';

const CREDITS = [
  { textKey: 'texts', icon: 'translate' },
  { textKey: 'fonts', icon: 'format-font' },
  { textKey: 'icons', icon: 'shape-outline' },
  { textKey: 'maps', icon: 'map-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { appVersion } = useServices();
  return (
    <DetailScaffold title={t('settings.about.title')}>
      <ScrollBody>
        <View style={[styles.banner, { backgroundColor: colors.felt }]}>
          <CardFan width={200} />
          <View>
            <AppText variant="headlineLarge" color="onFelt" align="center">
              Duples
            </AppText>
            <AppText variant="labelMedium" color="gold" align="center">
              {t('settings.about.version', { version: appVersion })}
            </AppText>
          </View>
          <AppText color="onFelt" align="center">
            {t('settings.about.description')}
          </AppText>
        </View>
        <SettingsSection title={t('settings.about.credits')}>
          {CREDITS.map(({ textKey, icon }) => (
            <FactRow
              key={textKey}
              icon={icon}
              title={t(`settings.about.${textKey}.title`)}
              text={t(`settings.about.${textKey}.text`)}
            />
          ))}
        </SettingsSection>
      </ScrollBody>
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.md, padding: spacing.xl, borderRadius: radius.card },
});
