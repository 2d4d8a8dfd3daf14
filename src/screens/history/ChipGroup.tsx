// A scrolling row of chips, of which one is selected.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import type { Option } from '@/components/common/options';
import { TouchTarget } from '@/components/common/TouchTarget';
import { radius, spacing, useAppTheme } from '@/theme';

interface ChipOption<Value> extends Option<Value> {
  /** Shown instead of `label` while the chip is not selected. */
  shortLabel?: string;
}

interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
          const backgroundColor = isSelected ? colors.primaryContainer : colors.surfaceVariant;
          return (
            <TouchTarget
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, { backgroundColor }]}>
                {isSelected && <AppIcon name="check" size={16} color={color} />}
                <AppText variant="labelMedium" color={color} maxFontSizeMultiplier={1.6}>
                  {isSelected ? option.label : (option.shortLabel ?? option.label)}
                </AppText>
              </View>
            </TouchTarget>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', paddingHorizontal: spacing.md },
  target: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
});
