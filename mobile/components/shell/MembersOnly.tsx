import { router } from 'expo-router';
import { Fragment, type PropsWithChildren } from 'react';
import type { HeaderProps } from '@/components/ui/HeaderBand';
import { Prompt } from '@/components/ui/Prompt';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { commonWords } from '@/constants/i18n/common';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useWords } from '@/hooks/use-words';

interface Props extends Pick<HeaderProps, 'title' | 'icon'> {
  /** What signing in would let a guest do here, such as "Sign in to watch an area". */
  invitation: string;
}

/** Shows a member's screen to a member, an invitation to a guest, and the way to the phone app on the web. */
export function MembersOnly({ invitation, children, ...header }: PropsWithChildren<Props>) {
  const words = useWords(commonWords);
  const parts = useParts();
  const { member } = useSession();
  if (member) return <Fragment key={member.id}>{children}</Fragment>;

  return (
    <Screen {...header}>
      <ScrollBody>
        {parts.member ? (
          <Prompt
            icon="lock-open"
            title={invitation}
            body={words.signInHint}
            action={{ label: words.signIn, onPress: () => router.push('/sign-in') }}
          />
        ) : (
          <Prompt
            icon="smartphone"
            {...words.phoneOnly}
            action={{ label: words.toMap, onPress: () => router.navigate('/') }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
