export const TOUCH_TARGET = 44;
export const GUTTER = 16;

/** Lists and forms stop growing here on tablets and desktops. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const TAB_BAR = { height: 60, side: 14, lift: 10, maxWidth: 460 };

export const TEXT_SIZES = { standard: 1, large: 1.15, largest: 1.3 };
