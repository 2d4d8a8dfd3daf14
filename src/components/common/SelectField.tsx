// A compact field for the native picker: a dropdown on Android, a wheel in a sheet on iOS.
import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useMirroredValue } from '@/hooks/useMirroredValue';
import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import type { Option } from './options';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { TouchTarget } from './TouchTarget';

/** The picker works on indexes, because the platforms return other values with different types. */
interface IndexPickerProps {
  label: string;
  itemLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  style?: PickerProps['style'];
}

function IndexPicker(props: IndexPickerProps): ReactElement {
  const { colors } = useAppTheme();
  const itemStyle = { color: colors.onSurface, backgroundColor: colors.surface };
  return (
    <Picker
      accessibilityLabel={props.label}
      mode="dropdown"
      selectedValue={String(props.selectedIndex)}
      onValueChange={(_value, index) => props.onSelect(index)}
      dropdownIconColor={colors.onSurface}
      itemStyle={itemStyle}
      style={[itemStyle, props.style]}
    >
      {props.itemLabels.map((itemLabel, index) => (
        <Picker.Item key={index} label={itemLabel} value={String(index)} style={itemStyle} />
      ))}
    </Picker>
  );
}

function WheelPicker(props: IndexPickerProps): ReactElement {
  const [selectedIndex, selectIndex] = useMirroredValue(props.selectedIndex, props.onSelect);
  return <IndexPicker {...props} selectedIndex={selectedIndex} onSelect={selectIndex} />;
}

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
  const fieldStyle = [styles.field, { borderColor: colors.outline }];
  const pickerProps: IndexPickerProps = {
    label,
    itemLabels: options.map((option) => option.label),
    selectedIndex: options.findIndex((option) => option.value === value),
    onSelect: (index) => options[index] && onChange(options[index].value),
  };

  if (Platform.OS !== 'ios') {
    return (
      <View style={fieldStyle}>
        <IndexPicker {...pickerProps} style={styles.dropdown} />
      </View>
    );
  }

  const selectedLabel = pickerProps.itemLabels[pickerProps.selectedIndex];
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
        <WheelPicker {...pickerProps} />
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
