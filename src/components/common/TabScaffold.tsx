// The shell of a tab: a large title, optional actions and the Settings gear.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { ScreenFrame } from './ScreenFrame';

interface TabScaffoldProps {
  title: string;
  actions?: ReactNode;
  /** A `ScrollBody` or a list. Its last 24 dp lie under the tab bar's curve. */
  children: ReactNode;
}

export function TabScaffold({ title, actions, children }: TabScaffoldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame hasBottomInset={false}>
      <View style={styles.header}>
        <AppText
          variant="headlineLarge"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={actions ? 1 : 1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
        <IconAction
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
