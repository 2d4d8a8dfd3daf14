// The three-dot button of a header, and the sheet of actions that it opens.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { Sheet } from './Sheet';
import { TouchTarget } from './TouchTarget';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  items: MenuItem[];
  label?: string;
}

export function OverflowMenu({ items, label }: OverflowMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={label ?? t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onDismiss={() => setIsOpen(false)}>
        <View>
          {items.map((item) => {
            const color = item.isDestructive ? 'error' : 'onSurface';
            return (
              <TouchTarget
                key={item.label}
                label={item.label}
                onPress={() => selectItem(item)}
                style={styles.item}
              >
                <AppIcon name={item.icon} color={color} />
                <AppText variant="labelLarge" color={color} style={styles.label}>
                  {item.label}
                </AppText>
              </TouchTarget>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
  },
  label: { flex: 1 },
});
