import { bboxHolds, JAPAN_BBOX, type LatLng } from '@machiakari/core/geo';
import { useState } from 'react';
import { useParts } from '@/context/PartsContext';
import type { Permission } from '@/types/permission';
import { roundedPoint } from '@/utils/viewpoint';

export interface Locating {
  step: 'idle' | 'explaining' | 'searching' | 'denied' | 'failed' | 'abroad';
  start: () => void;
  /** The person has read why we ask; the system's prompt follows. */
  proceed: () => void;
  dismiss: () => void;
}

/** Finds the device, once. Show `LocatingDialog` beside the control that starts it. */
export function useLocating(onFound: (point: LatLng) => void): Locating {
  const { locator } = useParts();
  const [step, setStep] = useState<Locating['step']>('idle');

  async function outcomeOf(permission: Permission): Promise<Locating['step']> {
    if (permission !== 'granted') return permission === 'denied' ? 'denied' : 'explaining';
    const point = await locator.position();
    if (!bboxHolds(JAPAN_BBOX, point)) return 'abroad';
    onFound(roundedPoint(point));
    return 'idle';
  }

  function locate(permission: () => Promise<Permission>) {
    if (step === 'searching') return;
    setStep('searching');
    permission()
      .then(outcomeOf)
      .then(setStep, () => setStep('failed'));
  }

  return {
    step,
    start: () => locate(locator.permission),
    proceed: () => locate(locator.requestPermission),
    dismiss: () => setStep('idle'),
  };
}
