// A compact field for the native picker: a dropdown on Android, a wheel in a sheet on iOS.
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { TouchTarget } from './TouchTarget';

interface SelectFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const fieldStyle = [styles.field, { borderColor: colors.outline }];
  const isWheel = Platform.OS === 'ios';

  // The picker gets indexes, because the platforms return other values with different types.
  const picker = (
    <Picker
      aria-label={label}
      mode="dropdown"
      selectedValue={String(selectedIndex)}
      onValueChange={(_value, index) => options[index] && onChange(options[index].value)}
      dropdownIconColor={colors.onSurface}
      itemStyle={{ color: colors.onSurface }}
      style={
        !isWheel && [styles.dropdown, { color: colors.onSurface, backgroundColor: colors.surface }]
      }
    >
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
  if (!isWheel) return <View style={fieldStyle}>{picker}</View>;

  const selectedLabel = options[selectedIndex]?.label;
  return (
    <>
      <TouchTarget
        label={label}
        aria-valuetext={selectedLabel}
        onPress={() => setIsSheetOpen(true)}
        style={[fieldStyle, styles.wheelField]}
      >
        <AppText variant="titleSmall" numberOfLines={1} style={styles.value}>
          {selectedLabel}
        </AppText>
        <AppIcon name="menu-down" />
      </TouchTarget>
      <Sheet isOpen={isSheetOpen} onDismiss={() => setIsSheetOpen(false)}>
        <AppText variant="headlineSmall" role="heading">
          {label}
        </AppText>
        {picker}
        <PillButton label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    borderWidth: 1,
    borderRadius: radius.chip,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
  },
  wheelField: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  value: { flex: 1 },
  dropdown: {
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 0,
    fontFamily: fontFamilies.semiBold,
    fontSize: 15,
  },
});
