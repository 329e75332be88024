/** The typeface in a browser. Our own server provides it, and the system's stands in until it has arrived. */
export const BROWSER_FONTS = '"BIZ UDPGothic", system-ui, sans-serif';

export const FONTS_PATH = '/fonts/';

/** Regular and bold. */
export const FONT_SHEETS = [`${FONTS_PATH}400.css`, `${FONTS_PATH}700.css`];
