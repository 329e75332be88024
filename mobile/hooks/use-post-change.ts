import { useMutation } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { isRefused, type Http } from '@/services/http';
import { useRefreshPosts } from './use-posts-key';

interface Change<Input> {
  send: (http: Http, input: Input) => Promise<unknown>;
  /** Said in a toast once it has worked. */
  done?: string;
  onDone?: () => void;
}

/** Any request that changes which posts are shown, or how: a deletion, a flag, a block or a decision. */
export function usePostChange<Input = void>({ send, done, onDone }: Change<Input>) {
  const { http } = useSession();
  const refreshPosts = useRefreshPosts();
  const showToast = useShowToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => send(http, input),
    onSuccess() {
      if (done) showToast({ text: done });
      void refreshPosts();
    },
    // A refusal usually means that the screen is out of date.
    onError: (failure) => void (isRefused(failure) && refreshPosts()),
  });
  // Given here, `onDone` is dropped if the person has left meanwhile, and so cannot close some other screen.
  return { run: (input: Input) => mutate(input, { onSuccess: () => onDone?.() }), busy: isPending, error };
}
