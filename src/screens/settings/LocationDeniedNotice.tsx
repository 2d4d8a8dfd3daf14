// Says that the phone denies location to the app, and links to the phone's settings.
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { useServices } from '@/hooks/appContexts';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { showToast } from '@/stores/toastStore';
import { radius, spacing, useAppTheme } from '@/theme';

/** Read again on each return to the foreground, since it is changed outside the app. */
function useIsLocationDenied(): boolean {
  const { location } = useServices();
  const isAppActive = useIsAppActive();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isAppActive) return;
    location.getPermissionStatus().then(
      (status) => setIsDenied(status === 'denied'),
      () => setIsDenied(false),
    );
  }, [location, isAppActive]);

  return isDenied;
}

export function LocationDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { links } = useServices();
  const isDenied = useIsLocationDenied();
  if (!isDenied) return null;

  function openPhoneSettings(): void {
    links.openAppSettings().catch(() => showToast(t('settings.phoneSettingsFailed'), 'error'));
  }

  return (
    <View style={[styles.notice, { backgroundColor: colors.errorContainer }]}>
      <AppText variant="bodySmall" color="onErrorContainer">
        {t('settings.locationDenied')}
      </AppText>
      <PillButton
        isCompact
        mode="outlined"
        icon="open-in-new"
        label={t('settings.openPhoneSettings')}
        onPress={openPhoneSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.key },
});
