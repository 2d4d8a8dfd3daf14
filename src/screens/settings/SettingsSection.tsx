// A heading above a card of related settings.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/SectionHeading';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { spacing } from '@/theme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading>{title}</SectionHeading>
      <SurfaceCard>{children}</SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
