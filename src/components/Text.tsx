import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textVariants, type ColorName, type TextVariant } from './theme';
import { useTheme } from './themeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit one width, so that a countdown does not jitter. */
  isTabular?: boolean;
}

/** Large text grows less than body text, as the platforms' own type scales do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5 };

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        textVariants[variant],
        // `left` is the layout's start edge. Unset, a right-to-left name would jump to the other one.
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
