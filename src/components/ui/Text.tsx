import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, useColors, type ColorName } from '../../themes/theme';

const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const defaultColor = variant === 'label' ? 'foregroundMuted' : 'foreground';
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor] }, style]}
      {...props}
    />
  );
}
