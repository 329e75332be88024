import { SignInForm } from '@/components/sign-in/SignInForm';
import { SignInFrame } from '@/components/sign-in/SignInFrame';
import { Prompt } from '@/components/ui/Prompt';
import { commonWords } from '@/constants/i18n/common';
import { useParts } from '@/context/PartsContext';
import { useWords } from '@/hooks/use-words';

export default function SignInRoute() {
  const { member } = useParts();
  const { phoneOnly } = useWords(commonWords);
  return <SignInFrame>{member ? <SignInForm /> : <Prompt icon="smartphone" {...phoneOnly} />}</SignInFrame>;
}
