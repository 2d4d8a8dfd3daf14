// A pill of mutually exclusive options. Paper's SegmentedButtons are under 48 dp.
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import type { Option } from './options';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <AppText
              variant="titleSmall"
              align="center"
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 },
});
