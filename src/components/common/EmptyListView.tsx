// A screen with nothing to list: an illustration, one sentence and one action.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFan } from '@/components/artwork/CardFan';
import { spacing } from '@/theme';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { ScrollBody } from './ScrollBody';

interface EmptyListViewProps {
  message: string;
  detail?: string;
  illustration?: ReactNode;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyListView({
  message,
  detail,
  illustration = <CardFan width={200} />,
  action,
}: EmptyListViewProps): ReactElement {
  return (
    <ScrollBody style={styles.body}>
      <View style={styles.content}>
        {illustration}
        <AppText variant="headlineSmall" align="center">
          {message}
        </AppText>
        {detail ? (
          <AppText color="onSurfaceVariant" align="center">
            {detail}
          </AppText>
        ) : null}
        {action && <PillButton {...action} />}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', justifyContent: 'center' },
  content: { alignItems: 'center', gap: spacing.lg, maxWidth: 320, paddingTop: spacing.lg },
});
