import { useState } from 'react';
import { useLeaveWhenSignedIn, type SentCode } from '@/hooks/use-sign-in';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { Consent } from './Consent';

export function SignInForm() {
  const [sent, setSent] = useState<SentCode | null>(null);
  const [lastAddress, setLastAddress] = useState('');
  useLeaveWhenSignedIn();

  function changeAddress({ email }: SentCode) {
    setLastAddress(email);
    setSent(null);
  }

  return (
    <>
      {sent ? (
        <CodeStep sent={sent} onResent={setSent} onChangeAddress={() => changeAddress(sent)} />
      ) : (
        <AddressStep lastAddress={lastAddress} onSent={setSent} />
      )}
      <Consent />
    </>
  );
}
