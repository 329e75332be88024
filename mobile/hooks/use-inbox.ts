import type { InboxPage, ReadRequest } from '@machiakari/core/api/notifications';
import { useMutation, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { fetchInbox, sendRead } from '@/services/alerts';
import { useMemberKey } from './use-member-key';
import { usePages } from './use-pages';
import { COUNTING } from './use-watches';

/** The member's counts and newest notification, kept current. Undefined until they are known, and for a guest. */
export function useInboxHead(): InboxPage | undefined {
  const { http, member } = useSession();
  return useQuery({
    queryKey: useMemberKey('inbox-head'),
    queryFn: ({ signal }) => fetchInbox(http, { limit: 1 }, signal),
    enabled: !!member,
    ...COUNTING,
  }).data;
}

const stateOf = (page: InboxPage | undefined) => page && `${page.items[0]?.id} ${page.unread}`;

/** The whole list. It may be many pages long, so it is fetched again only when its head is seen to differ. */
export function useInbox() {
  const { http } = useSession();
  const queries = useQueryClient();
  const [queryKey] = useState(useMemberKey('inbox'));
  const head = stateOf(useInboxHead());

  useEffect(() => {
    const listed = stateOf(queries.getQueryData<InfiniteData<InboxPage>>(queryKey)?.pages[0]);
    if (head && listed && head !== listed) void queries.invalidateQueries({ queryKey });
  }, [head, queries, queryKey]);
  return usePages({ queryKey, load: (cursor, signal) => fetchInbox(http, { cursor }, signal) });
}

function withRead(inbox: InfiniteData<InboxPage>, request: ReadRequest): InfiniteData<InboxPage> {
  const readAt = new Date().toISOString();
  const marked = new Set(
    inbox.pages
      .flatMap((page) => page.items)
      .filter((item) => !item.readAt && ('upTo' in request || item.incidentId === request.incidentId)),
  );
  const pages = inbox.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (marked.has(item) ? { ...item, readAt } : item)),
    unread: 'upTo' in request ? 0 : page.unread - marked.size,
  }));
  return { ...inbox, pages };
}

export function useReadMarking() {
  const { http } = useSession();
  const queries = useQueryClient();
  const inboxKey = useMemberKey('inbox');
  const headKey = useMemberKey('inbox-head');
  return useMutation({
    mutationFn: (request: ReadRequest) => sendRead(http, request),
    onSuccess(_, request) {
      queries.setQueryData<InfiniteData<InboxPage>>(inboxKey, (inbox) => inbox && withRead(inbox, request));
      return queries.invalidateQueries({ queryKey: headKey });
    },
  });
}
