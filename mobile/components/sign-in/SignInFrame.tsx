import { StatusBar } from 'expo-status-bar';
import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { LanternMark } from '@/components/ui/LanternMark';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { signInWords } from '@/constants/i18n/sign-in';
import { GUTTER } from '@/constants/metrics';
import { usePageTitle } from '@/hooks/use-page-title';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { goBack } from '@/utils/go-back';

const SHORT_SCREEN = 700;
const PANEL_RADIUS = 28;

/** The amber hero, and the panel that rises over it with the form. */
export function SignInFrame({ children }: PropsWithChildren) {
  const styles = useStyles(sheets);
  const common = useWords(commonWords);
  const { tagline } = useWords(signInWords);
  const { top, bottom } = useSafeAreaInsets();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const scroller = useRef<ScrollView>(null);
  const panelTop = useRef(0);
  const room = useRef(0);
  usePageTitle(common.signIn);

  // The keyboard leaves room for the form or for the hero, not for both.
  function keepFormInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < room.current) scroller.current?.scrollTo({ y: panelTop.current });
    room.current = layout.height;
  }

  return (
    <AboveKeyboard style={styles.screen}>
      <StatusBar style="dark" />
      <View style={[styles.amber, { height: top }]} />
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={keepFormInView}
      >
        <View style={[styles.amber, styles.hero, !short && styles.roomy]}>
          <LanternMark bare size={short ? 56 : 96} />
          <Text kind="title" tone="onBrand" centred>
            {common.appName}
          </Text>
          <Text tone="onBrand" centred>
            {tagline}
          </Text>
          <View style={styles.close}>
            <RoundButton icon="close" label={common.close} onPress={goBack} />
          </View>
        </View>
        <View
          onLayout={({ nativeEvent }) => (panelTop.current = nativeEvent.layout.y)}
          style={[styles.panel, { paddingBottom: bottom + GUTTER }]}
        >
          <View style={styles.form}>{children}</View>
        </View>
      </ScrollView>
    </AboveKeyboard>
  );
}

const sheets = themed((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  amber: { backgroundColor: theme.brand },
  hero: { alignItems: 'center', gap: 4, padding: GUTTER, paddingBottom: PANEL_RADIUS + 14 },
  roomy: { gap: 8, paddingTop: 52, paddingBottom: PANEL_RADIUS + 36 },
  close: { position: 'absolute', top: 12, left: GUTTER },
  panel: {
    marginTop: -PANEL_RADIUS,
    padding: 22,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: theme.page,
  },
  form: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 14 },
}));
