// A rounded dialog that stays above the keyboard. It is open for as long as it is mounted.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';

import { useOverlay } from '@/hooks/useOverlay';
import { radius, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';

const MAX_DIALOG_WIDTH = 420;

interface AppDialogProps {
  title: string;
  onDismiss: () => void;
  /** False where a stray tap outside would lose typed text. */
  closesOnBackdrop?: boolean;
  /** Rendered in a portal, outside the navigation context. */
  children: ReactNode;
  actions: ReactNode;
}

export function AppDialog({
  title,
  onDismiss,
  closesOnBackdrop = true,
  children,
  actions,
}: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // A number, because on iOS Paper applies `width` and `maxWidth` to different views.
  const width = Math.min(MAX_DIALOG_WIDTH, useWindowDimensions().width - 2 * spacing.lg);
  useOverlay(true, onDismiss);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.areaAboveKeyboard}>
          <Modal
            visible
            dismissable={closesOnBackdrop}
            dismissableBackButton
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.margin}
            contentContainerStyle={[
              styles.dialog,
              { width, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText variant="headlineSmall" role="heading">
                {title}
              </AppText>
              {children}
              <View style={styles.actions}>{actions}</View>
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  areaAboveKeyboard: { flex: 1 },
  margin: { padding: spacing.lg },
  dialog: {
    alignSelf: 'center',
    maxHeight: '100%',
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
