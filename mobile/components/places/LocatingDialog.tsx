import { Dialog, Question } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { placeWords } from '@/constants/i18n/places';
import { useParts } from '@/context/PartsContext';
import type { Locating } from '@/hooks/use-locating';
import { useWords } from '@/hooks/use-words';

/** Says why the app asks for the location before the system does, and what to do if it cannot have it. */
export function LocatingDialog({ locating: { step, start, proceed, dismiss } }: { locating: Locating }) {
  const words = useWords(placeWords);
  const common = useWords(commonWords);
  const { openSystemSettings, reportError } = useParts();

  function openSettings() {
    dismiss();
    openSystemSettings?.().catch(reportError);
  }

  if (step === 'idle' || step === 'searching') return null;
  if (step === 'abroad' || (step === 'denied' && !openSystemSettings)) {
    return (
      <Dialog title={words[step].title} onClose={dismiss}>
        <Text>{step === 'abroad' ? words.abroad.body : words.deniedInBrowser}</Text>
      </Dialog>
    );
  }

  const confirm = {
    explaining: { label: words.proceed, onPress: proceed },
    denied: { label: common.openSettings, onPress: openSettings },
    failed: { label: common.retry, onPress: start },
  }[step];
  return <Question {...words[step]} confirm={confirm} cancelLabel={words.notNow} onClose={dismiss} />;
}
