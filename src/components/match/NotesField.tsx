// A match's notes, edited in place, with a counter near the limit.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MAX_NOTES_LENGTH } from '@/domain/match';
import { useMirroredValue } from '@/hooks/useMirroredValue';
import type { NotesDraft } from '@/hooks/useNotesDraft';
import { fontFamilies, radius, spacing, useAppTheme } from '@/theme';

const COUNTER_THRESHOLD = MAX_NOTES_LENGTH - 200;

interface NotesFieldProps {
  draft: NotesDraft;
  autoFocus?: boolean;
}

export function NotesField({ draft, autoFocus }: NotesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [text, changeText] = useMirroredValue(draft.text, draft.setText);
  const { length } = text;
  const isFull = length >= MAX_NOTES_LENGTH;
  const counter = `${length}/${MAX_NOTES_LENGTH}`;
  return (
    <View style={styles.field}>
      <TextInput
        multiline
        autoFocus={autoFocus}
        aria-label={t('common.notes')}
        placeholder={t('common.notesPlaceholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        maxLength={MAX_NOTES_LENGTH}
        value={text}
        onChangeText={changeText}
        onBlur={draft.flush}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}
      />
      {length >= COUNTER_THRESHOLD && (
        <AppText variant="bodySmall" align="right" color={isFull ? 'error' : 'onSurfaceVariant'}>
          {isFull ? `${t('common.notesTooLong', { maxLength: length })} ${counter}` : counter}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 96,
    maxHeight: 220,
    padding: spacing.lg,
    paddingTop: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    textAlignVertical: 'top',
  },
});
