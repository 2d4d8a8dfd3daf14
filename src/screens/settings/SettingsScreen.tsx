// The user's preferences, each saved and applied as it is changed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { DetailScaffold } from '@/components/common/DetailScaffold';
import { FieldRow } from '@/components/common/FieldRow';
import { NavigationCard } from '@/components/common/NavigationCard';
import { createNumberOptions } from '@/components/common/options';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/common/SelectField';
import { STANDARD_POINTS_PER_GAME, VACAS_TO_WIN_OPTIONS } from '@/domain/match';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/stores/settingsStore';
import { spacing } from '@/theme';

import { LocationDeniedNotice } from './LocationDeniedNotice';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

const THEMES = ['system', 'dark', 'oled'] as const;
const LANGUAGES = ['system', 'en', 'es'] as const;
const PAGES = [
  { routeName: 'Backup', textKey: 'backup', icon: 'database-export-outline' },
  { routeName: 'Privacy', textKey: 'privacy', icon: 'shield-lock-outline' },
  { routeName: 'About', textKey: 'about', icon: 'information-outline' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <DetailScaffold title={t('settings.title')}>
      <ScrollBody>
        <SettingsSection title={t('settings.appearance')}>
          <View style={styles.field}>
            <AppText>{t('settings.theme')}</AppText>
            <SegmentedControl
              label={t('settings.theme')}
              options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
              value={settings.theme}
              onChange={(theme) => updateSettings({ theme })}
            />
          </View>
          <View style={styles.field}>
            <AppText>{t('settings.language')}</AppText>
            <SegmentedControl
              label={t('settings.language')}
              options={LANGUAGES.map((value) => ({
                value,
                label: t(`settings.languages.${value}`),
              }))}
              value={settings.language}
              onChange={(language) => updateSettings({ language })}
            />
          </View>
        </SettingsSection>

        <SettingsSection title={t('settings.atTheTable')}>
          <SwitchRow
            icon="vibrate"
            label={t('settings.haptics')}
            hint={t('settings.hapticsHint')}
            value={settings.haptics}
            onChange={(haptics) => updateSettings({ haptics })}
          />
          <SwitchRow
            icon="volume-high"
            label={t('settings.voice')}
            hint={t('settings.voiceHint')}
            value={settings.voice}
            onChange={(voice) => updateSettings({ voice })}
          />
        </SettingsSection>

        <SettingsSection title={t('settings.newMatches')}>
          <FieldRow label={t('settings.defaultPoints')}>
            <SegmentedControl
              label={t('settings.defaultPoints')}
              options={createNumberOptions(STANDARD_POINTS_PER_GAME)}
              value={settings.defaultPoints}
              onChange={(defaultPoints) => updateSettings({ defaultPoints })}
            />
          </FieldRow>
          <FieldRow label={t('settings.defaultVacas')}>
            <SelectField
              label={t('settings.defaultVacas')}
              options={VACAS_TO_WIN_OPTIONS.map((count) => ({
                value: count,
                label: t('match.vacas', { count }),
              }))}
              value={settings.defaultVacas}
              onChange={(defaultVacas) => updateSettings({ defaultVacas })}
            />
          </FieldRow>
          <SwitchRow
            icon="map-marker-outline"
            label={t('settings.location')}
            hint={t('settings.locationHint')}
            value={settings.locationEnabled}
            onChange={(locationEnabled) => updateSettings({ locationEnabled })}
          />
          {settings.locationEnabled && <LocationDeniedNotice />}
        </SettingsSection>

        <View style={styles.field}>
          <SectionHeading>{t('settings.dataAndApp')}</SectionHeading>
          {PAGES.map(({ routeName, textKey, icon }) => (
            <NavigationCard
              key={routeName}
              leading={<IconBadge icon={icon} />}
              title={t(`settings.${textKey}.title`)}
              subtitle={t(`settings.${textKey}.hint`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </View>
      </ScrollBody>
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
