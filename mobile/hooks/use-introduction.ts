import { useState } from 'react';
import { useParts } from '@/context/PartsContext';
import { introductionRead, lastViewpoint } from '@/storage/map-memory';

/** The introduction is shown until it is dismissed, or the app is opened again after the map has been used. */
export function useIntroduction(): { shown: boolean; dismiss: () => void } {
  const { keyValues } = useParts();
  const [shown, setShown] = useState(
    () => !introductionRead.read(keyValues) && !lastViewpoint.read(keyValues),
  );
  function dismiss() {
    introductionRead.write(keyValues, true);
    setShown(false);
  }
  return { shown, dismiss };
}
