// One statement on the About or Privacy page: an icon, a title and a short paragraph.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { spacing } from '@/theme';

interface FactRowProps {
  icon: IconName;
  title: string;
  text: string;
}

export function FactRow({ icon, title, text }: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppIcon name={icon} size={22} color="primary" />
      <View style={styles.texts}>
        <AppText variant="labelLarge">{title}</AppText>
        <AppText color="onSurfaceVariant">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  texts: { flex: 1, gap: 2 },
});
