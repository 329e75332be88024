import type { Localised } from '@machiakari/core/language';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { CREDITS } from '@/constants/credits';
import { useParts } from '@/context/PartsContext';
import { useLanguage } from '@/hooks/use-words';

export function CreditSections() {
  const language = useLanguage();
  const { openPage, reportError } = useParts();
  const say = (text: Localised | string) => (typeof text === 'string' ? text : text[language]);

  return CREDITS.map(({ title, credits }) => (
    <Section key={title.en} title={say(title)}>
      <MenuGroup>
        {credits.map(({ work, maker, licence, url }) => (
          <MenuRow
            key={work.en}
            label={say(work)}
            detail={`${say(maker)}\n${say(licence)}`}
            onPress={() => void openPage(url).catch(reportError)}
          />
        ))}
      </MenuGroup>
    </Section>
  ));
}
