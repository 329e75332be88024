import { ContactRow } from '@/components/account/ContactRow';
import { Dialog } from '@/components/ui/Dialog';
import { MenuGroup } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { useOperator } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';

/** The web version has no members, yet someone who finds their face or house there needs a way to object. */
export function OperatorDialog({ onClose }: { onClose: () => void }) {
  const { report, flagging } = useWords(postDetailWords);
  const operator = useOperator();
  return (
    <Dialog title={report} onClose={onClose}>
      <Text>{flagging.onTheWeb}</Text>
      {operator && (
        <MenuGroup>
          <ContactRow operator={operator} />
        </MenuGroup>
      )}
    </Dialog>
  );
}
