import { useInboxHead } from './use-inbox';

export function useTabCounts(): { watches?: number; inbox?: number } {
  const head = useInboxHead();
  return { watches: head?.badge, inbox: head?.unread };
}
