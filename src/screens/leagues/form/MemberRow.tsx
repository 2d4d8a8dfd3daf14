// A player with a checkbox.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { PlayerAvatar } from '@/components/common/Badges';
import { TouchTarget } from '@/components/common/TouchTarget';
import { spacing } from '@/theme';

interface MemberRowProps {
  name: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function MemberRow({ name, isChecked, onToggle }: MemberRowProps): ReactElement {
  return (
    <TouchTarget
      role="checkbox"
      aria-checked={isChecked}
      label={name}
      onPress={onToggle}
      style={styles.row}
    >
      <PlayerAvatar name={name} size={36} />
      <AppText variant="labelLarge" style={styles.name}>
        {name}
      </AppText>
      <AppIcon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'primary' : 'outline'}
        size={26}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  name: { flex: 1 },
});
