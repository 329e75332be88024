import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { settingsWords } from '@/constants/i18n/settings';
import { signInWords } from '@/constants/i18n/sign-in';
import { TOUCH_TARGET } from '@/constants/metrics';
import { useOpenPage } from '@/hooks/use-open-page';
import { useWords } from '@/hooks/use-words';

const PAGES = ['terms', 'privacy'] as const;

/** The links stand under the sentence, since within it they would be too small for a thumb. */
export function Consent() {
  const { consent } = useWords(signInWords);
  const titles = useWords(settingsWords);
  const openPage = useOpenPage();
  return (
    <View>
      <Text kind="secondary" centred>
        {consent}
      </Text>
      <View style={styles.links}>
        {PAGES.map((page) => (
          <Touchable key={page} role="link" onPress={() => openPage(`/${page}`)} style={styles.link}>
            <Text kind="secondary" tone="brandText" style={styles.underlined}>
              {titles[page]}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 10 },
  underlined: { textDecorationLine: 'underline' },
});
