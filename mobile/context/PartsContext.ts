import type { AppParts, MemberParts } from '@/types/app-parts';
import { requiredContext } from './required-context';

export const [PartsContext, useParts] = requiredContext<AppParts>('PartsContext');

/** For code that runs only where member features exist. */
export function useMemberParts(): MemberParts {
  const { member } = useParts();
  if (!member) throw new Error('This entry has no member features');
  return member;
}
