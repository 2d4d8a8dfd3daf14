// An on/off setting. The whole row is the control.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import { spacing } from '@/theme';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ icon, label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <TouchTarget
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppIcon name={icon} color="primary" />
      <View style={styles.texts}>
        <AppText variant="labelLarge">{label}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {hint}
        </AppText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  indicator: { pointerEvents: 'none' },
});
