import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { BUTTON_HEIGHT, fonts, radius, spacing } from '@/components/theme';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getNameLength, type SubjectNameError } from '@/domain/subjectName';
import { strings } from '@/i18n/strings';

interface NameFieldProps {
  name: string;
  error: SubjectNameError | null;
  hasAutoFocus: boolean;
  /** Shown before the field. */
  accessory: ReactNode;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function NameField({
  name,
  error,
  hasAutoFocus,
  accessory,
  onChange,
  onSubmit,
}: NameFieldProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = error && strings.subjects.nameErrors[error];
  useAnnouncement(errorMessage);

  return (
    <>
      <View style={styles.row}>
        {accessory}
        <View style={[styles.field, isFocused && styles.focused]}>
          <TextInput
            aria-label={strings.subjects.name}
            value={name}
            placeholder={strings.subjects.namePlaceholder}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            autoFocus={hasAutoFocus}
            autoComplete="off"
            enterKeyHint="done"
            maxFontSizeMultiplier={2}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          <Text variant="caption" color="textSecondary" isTabular>
            {strings.subjects.nameLength(getNameLength(name))}
          </Text>
        </View>
      </View>
      {errorMessage && (
        <View role="alert" style={styles.error}>
          <Icon name="information-circle" size={18} color="primaryText" />
          <Text variant="note" style={styles.errorText}>
            {errorMessage}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  // The border of the field shows focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.xs,
  },
  errorText: { flex: 1 },
}));
