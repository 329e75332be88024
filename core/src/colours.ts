import type { CategoryFamily } from './categories';

export type ThemeName = 'light' | 'dark';

const light = {
  brand: '#F6AA54',
  onBrand: '#1C1A14',
  brandText: '#8A4A00',
  page: '#EFE9D3',
  card: '#F9F4E4',
  inset: '#E8E1C7',
  hairline: '#DDD6BD',
  text: '#1C1A14',
  secondaryText: '#5F5A4A',
  destructive: '#B3261E',
  good: '#2C6E31',
  /** Header bands and notices. */
  tint: '#F4DFB6',
  warningTint: '#F5DCCB',
  unread: '#FBEBCB',
  /** The edge of a field or button, which unlike a hairline reaches 3:1. */
  outline: '#857E66',
};

export type Palette = typeof light;

const dark: Palette = {
  brand: '#F6AA54',
  onBrand: '#1C1A14',
  brandText: '#F6AA54',
  page: '#1A1A16',
  card: '#252520',
  inset: '#2A2A25',
  hairline: '#4A4840',
  text: '#F0EDE0',
  secondaryText: '#B5B09C',
  destructive: '#FF8A80',
  good: '#86CF8B',
  tint: '#3A2F1E',
  warningTint: '#3D2723',
  unread: '#332C20',
  outline: '#7D7A6C',
};

export const PALETTES: Record<ThemeName, Palette> = { light, dark };

/** One hue per family. The light theme's shades also fill pins, under a white glyph, in both themes. */
export const FAMILY_HUES: Record<ThemeName, Record<CategoryFamily, string>> = {
  light: {
    people: '#B4480B',
    sexual: '#A8307A',
    violence: '#B3261E',
    property: '#5B47B8',
    emergency: '#17629F',
    nature: '#2C6E31',
    daily: '#5C6166',
  },
  dark: {
    people: '#FF9E66',
    sexual: '#F58FCB',
    violence: '#FF8A80',
    property: '#B7A8FF',
    emergency: '#7DBDF5',
    nature: '#86CF8B',
    daily: '#B4BAC0',
  },
};
