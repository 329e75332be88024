import type { ConfirmedAddress } from '@machiakari/core/api/notifications';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { confirmAddress } from '@/services/alerts';
import { useCodeRequest, type SentCode } from './use-sign-in';

export function useAddressConfirmation(onConfirmed: (confirmed: ConfirmedAddress) => void) {
  const { http } = useSession();
  const [sent, setSent] = useState<SentCode>();
  const confirming = useMutation({
    mutationFn: ({ email, code }: { email: string; code: string }) => confirmAddress(http, email, code),
    onSuccess: onConfirmed,
  });
  const sending = useCodeRequest((code) => {
    confirming.reset();
    setSent(code);
  }, '/alert-address/code');
  return { sent, sending, confirming };
}
