// An outlined text field for a name, with its error beneath.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import type { NameError } from '@/domain/names';
import { useMirroredValue } from '@/hooks/useMirroredValue';
import { radius, spacing, useAppTheme } from '@/theme';

import { FieldError } from './FieldError';

interface NameFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'selectTextOnFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error: NameError | null;
  /** For the `tooLong` message. Longer text stays in the field, so that nothing typed is lost. */
  maxNameLength: number;
  duplicateMessage: string;
}

export function NameField({
  error,
  maxNameLength,
  duplicateMessage,
  value,
  onChangeText,
  ...inputProps
}: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [text, changeText] = useMirroredValue(value, onChangeText);
  const messages: Record<NameError, string> = {
    required: t('common.nameRequired'),
    tooLong: t('common.nameTooLong', { maxLength: maxNameLength }),
    duplicate: duplicateMessage,
  };
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        aria-label={inputProps.label}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        error={error !== null}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
      <FieldError message={error && messages[error]} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  outline: { borderRadius: radius.chip },
});
