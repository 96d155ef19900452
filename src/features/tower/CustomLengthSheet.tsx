import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { fonts, radius, spacing, textVariants } from '@/components/theme';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { useAnnouncement } from '@/components/useAnnouncement';
import { isValidLengthMinutes } from '@/domain/sessionLength';
import { formatNumber } from '@/i18n/format';
import { parseWholeNumber } from '@/i18n/parseWholeNumber';
import { strings } from '@/i18n/strings';

const SHORTCUT_MINUTES = [10, 35, 90, 120, 240];

interface CustomLengthSheetProps {
  initialMinutes: number;
  onConfirm: (minutes: number) => void;
  onCancel: () => void;
}

/** Type any length, or tap a shortcut and step from there. */
export function CustomLengthSheet({
  initialMinutes,
  onConfirm,
  onCancel,
}: CustomLengthSheetProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const [text, setText] = useState(String(initialMinutes));
  const minutes = parseWholeNumber(text);
  const isValid = isValidLengthMinutes(minutes);
  const error = isValid ? null : strings.tower.customError();
  useAnnouncement(error);

  return (
    <Sheet title={strings.tower.customTitle} onClose={onCancel}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="outlined"
          accessibilityLabel={strings.tower.customDecrease}
          isDisabled={!isValidLengthMinutes(minutes - 1)}
          onPress={() => setText(String(minutes - 1))}
        />
        <TextInput
          aria-label={strings.tower.customField}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => isValid && onConfirm(minutes)}
          inputMode="numeric"
          keyboardAppearance={scheme}
          cursorColor={colors.primary}
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          style={styles.input}
        />
        <IconButton
          icon="add"
          variant="outlined"
          accessibilityLabel={strings.tower.customIncrease}
          isDisabled={!isValidLengthMinutes(minutes + 1)}
          onPress={() => setText(String(minutes + 1))}
        />
      </View>
      <Text variant="caption" color={error ? 'text' : 'textSecondary'} isCentered>
        {error ?? strings.tower.customHint()}
      </Text>
      <View style={styles.shortcuts}>
        <SegmentedControl
          accessibilityLabel={strings.tower.customTitle}
          segments={SHORTCUT_MINUTES.map((shortcut) => ({
            key: shortcut,
            label: formatNumber(shortcut),
            accessibilityLabel: strings.tower.spokenMinutes(shortcut),
            isSelected: shortcut === minutes,
            onPress: () => setText(String(shortcut)),
          }))}
        />
      </View>
      <Button
        label={strings.tower.customConfirm}
        isDisabled={!isValid}
        onPress={() => onConfirm(minutes)}
      />
      <Button variant="link" label={strings.common.cancel} onPress={onCancel} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  input: {
    width: 124,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: textVariants.display.fontSize,
    textAlign: 'center',
  },
  shortcuts: {
    marginVertical: spacing.sm,
    borderRadius: radius.lg + spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
