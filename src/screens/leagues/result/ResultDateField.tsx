// The day on which a match was played, which is never in the future.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { FieldRow } from '@/components/common/FieldRow';
import { PillButton } from '@/components/common/PillButton';
import { Sheet } from '@/components/common/Sheet';
import { TouchTarget } from '@/components/common/TouchTarget';
import { createResultTimestamp } from '@/domain/recordedResult';
import { useServices } from '@/hooks/appContexts';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing, useAppTheme } from '@/theme';

interface ResultDateFieldProps {
  timestamp: string;
  onChange: (timestamp: string) => void;
}

export function ResultDateField({ timestamp, onChange }: ResultDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { clock, DatePicker } = useServices();
  const { formatRelativeDay, localeTag } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  const day = formatRelativeDay(timestamp);
  // The iOS picker is an inline calendar, which needs a sheet; Android's is a dialog of its own.
  const isInline = Platform.OS === 'ios';

  function pickDate(date: Date): void {
    if (!isInline) closePicker();
    onChange(createResultTimestamp(date, clock.getDate()));
  }

  const picker = (
    <DatePicker
      value={new Date(timestamp)}
      maximumDate={clock.getDate()}
      localeTag={localeTag}
      onPick={pickDate}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <FieldRow label={t('leagues.result.date')}>
        <TouchTarget
          label={`${t('leagues.result.date')}: ${day}`}
          onPress={() => setIsOpen(true)}
          style={[styles.field, { borderColor: colors.outline }]}
        >
          <AppText variant="titleSmall" style={styles.day}>
            {day}
          </AppText>
          <AppIcon name="calendar-outline" size={20} />
        </TouchTarget>
      </FieldRow>
      {isInline ? (
        <Sheet isOpen={isOpen} onDismiss={closePicker}>
          <View style={styles.calendar}>{picker}</View>
          <PillButton label={t('common.done')} onPress={closePicker} />
        </Sheet>
      ) : (
        isOpen && picker
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  calendar: { alignItems: 'center' },
  day: { flex: 1 },
});
