import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { BROWSER_FONTS } from '@machiakari/core/typeface';
import type { FontSource } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

const inBrowser = Platform.OS === 'web';

/** What a phone loads from its bundle. At megabytes each they are too much for a browser, which gets slices. */
export const FONT_FILES: Record<string, FontSource> = inBrowser
  ? {}
  : {
      BIZUDPGothicRegular: BIZUDPGothic_400Regular,
      BIZUDPGothicBold: BIZUDPGothic_700Bold,
      ...MaterialIcons.font,
    };

export const TYPEFACE: Record<'regular' | 'bold', TextStyle> = inBrowser
  ? {
      regular: { fontFamily: BROWSER_FONTS, fontWeight: 'normal' },
      bold: { fontFamily: BROWSER_FONTS, fontWeight: 'bold' },
    }
  : { regular: { fontFamily: 'BIZUDPGothicRegular' }, bold: { fontFamily: 'BIZUDPGothicBold' } };
