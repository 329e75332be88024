import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';

export const FONT_FILES = {
  BIZUDPGothicRegular: { uri: BIZUDPGothic_400Regular, display: FontDisplay.SWAP },
  BIZUDPGothicBold: { uri: BIZUDPGothic_700Bold, display: FontDisplay.SWAP },
};

// A browser paints with the system's font while ours is on its way.
const MEANWHILE = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const FONT_FAMILIES = {
  regular: `BIZUDPGothicRegular${MEANWHILE}`,
  bold: `BIZUDPGothicBold${MEANWHILE}`,
};
