import { MembersOnly } from '@/components/shell/MembersOnly';

export default function Route() {
  return <MembersOnly title="inbox" icon="radar" invitation="Sign in to watch an area" />;
}
