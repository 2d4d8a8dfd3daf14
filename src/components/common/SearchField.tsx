// A pill-shaped search field with a clear button.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useMirroredValue } from '@/hooks/useMirroredValue';
import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '@/theme';

import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'autoCapitalize' | 'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [text, changeText] = useMirroredValue(value, onChangeText);
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <AppIcon name="magnify" color="onSurfaceVariant" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.onSurface }]}
        {...inputProps}
      />
      {text !== '' && (
        <IconAction
          icon="close"
          size={20}
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
