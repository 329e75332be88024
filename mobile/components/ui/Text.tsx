import { Text as NativeText, type TextProps } from 'react-native';
import { TYPEFACE } from '@/constants/fonts';
import { useDisplay } from '@/context/DisplayContext';

const KINDS = {
  title: { size: 24, bold: true },
  sheetTitle: { size: 20, bold: true },
  section: { size: 16, bold: true },
  body: { size: 15, bold: false },
  secondary: { size: 13, bold: false },
  caption: { size: 12, bold: false },
};

/** The app's own setting and the system's together enlarge text no further than this. */
const MOST_SCALE = 2;

export type Tone = 'text' | 'secondaryText' | 'brandText' | 'onBrand' | 'onFill' | 'destructive' | 'good';

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
  bold?: boolean;
  centred?: boolean;
  /** For text inside a shape of fixed size, such as a count on a badge. */
  fixedSize?: boolean;
}

/** All text goes through here, so that the font and the text-size setting reach it. */
export function Text({ kind = 'body', tone, bold, centred, fixedSize, style, ...rest }: Props) {
  const { theme, textScale } = useDisplay();
  const { size, bold: usuallyBold } = KINDS[kind];
  const fontSize = fixedSize ? size : Math.round(size * textScale);
  const look = {
    fontSize,
    lineHeight: Math.round(fontSize * (size > 16 ? 1.3 : 1.45)),
    ...((bold ?? usuallyBold) ? TYPEFACE.bold : TYPEFACE.regular),
    color: theme[tone ?? (size < 15 ? 'secondaryText' : 'text')],
  };
  return (
    <NativeText
      maxFontSizeMultiplier={fixedSize ? 1 : MOST_SCALE / textScale}
      style={[look, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
