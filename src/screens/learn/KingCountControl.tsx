// The choice of 8 or 4 reyes, remembered in the settings and shared by both tools.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSettings } from '@/stores/settingsStore';

export const KingCountControl = memo(function KingCountControl(): ReactElement {
  const { t } = useTranslation();
  const selectedKingCount = useSettings((settings) => settings.kingCount);
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('learn.kingCountChoice')}
      options={([8, 4] as const).map((kingCount) => ({
        value: kingCount,
        label: t('learn.kingCount', { kingCount }),
      }))}
      value={selectedKingCount}
      onChange={(kingCount) => updateSettings({ kingCount })}
    />
  );
});
