import { useSession } from '@/context/SessionContext';
import { MEMBER_QUERIES } from '@/services/query-client';

/** The query key for data of the signed-in member. Such data is dropped when they leave. */
export function useMemberKey(...name: unknown[]): unknown[] {
  return [MEMBER_QUERIES, useSession().member?.id, ...name];
}
