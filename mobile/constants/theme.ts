import { categoryOf } from '@machiakari/core/categories';
import { FAMILY_HUES, PALETTES, type ThemeName } from '@machiakari/core/colours';

/** A six-digit colour at a given opacity. */
export function faded(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function themeOf(name: ThemeName) {
  const shade = name === 'dark' ? '#000000' : '#3D2F10';
  return {
    ...PALETTES[name],
    name,
    badge: PALETTES.light.destructive,
    onFill: '#FFFFFF',
    scrim: faded('#000000', 0.45),
    floatingShadow: `0 4px 14px ${faded(shade, name === 'dark' ? 0.5 : 0.18)}`,
    /** For stripes, icons and text on a card. */
    hueOf: (category: string) => FAMILY_HUES[name][categoryOf(category).family],
    /** For pins, under an `onFill` glyph. */
    fillOf: (category: string) => FAMILY_HUES.light[categoryOf(category).family],
  };
}

export type Theme = ReturnType<typeof themeOf>;
export const THEMES: Record<ThemeName, Theme> = { light: themeOf('light'), dark: themeOf('dark') };
