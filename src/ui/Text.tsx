import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type, useTheme, type ColorRole } from './theme';

/** The default `maxFontSizeMultiplier` of the `Text` elements inside it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  tone?: ColorRole;
  centered?: boolean;
  /** Gives every digit the same width, so that figures line up and do not jitter. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  figures,
  style,
  ...rest
}: TextProps) {
  const { color } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...rest}
      style={[
        type[variant],
        { color: color[tone], flexShrink: 1 },
        centered && { textAlign: 'center' },
        figures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
