// The shell of a pushed screen: back arrow, title, actions, body and a fixed footer.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { ScreenFrame } from './ScreenFrame';

const LONG_TITLE_LENGTH = 24;

interface DetailScaffoldProps {
  title: string;
  actions?: ReactNode;
  /** A `ScrollBody` or a list, optionally followed by a `ScreenFooter`. */
  children: ReactNode;
}

export function DetailScaffold({ title, actions, children }: DetailScaffoldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconAction icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        <AppText
          variant={title.length > LONG_TITLE_LENGTH ? 'titleLarge' : 'headlineSmall'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </ScreenFrame>
  );
}

interface ScreenFooterProps {
  children: ReactNode;
}

/** The main actions of a screen, fixed under its body. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
