// A card that leads somewhere: a picture, a title, a line of detail and a chevron.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableCard } from './SurfaceCard';

interface NavigationCardProps {
  /** Usually an `IconBadge` or a `PlayerAvatar`. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function NavigationCard({
  leading,
  title,
  subtitle,
  onPress,
}: NavigationCardProps): ReactElement {
  return (
    <PressableCard
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.card}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant="labelLarge">{title}</AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <AppIcon name="chevron-right" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
