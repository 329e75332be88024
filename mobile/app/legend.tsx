import { FigureKey } from '@/components/art/legend/FigureKey';
import { IconKey } from '@/components/art/legend/IconKey';
import { PinKey } from '@/components/art/legend/PinKey';
import { Sheet } from '@/components/ui/Sheet';
import { legendWords } from '@/constants/i18n/art';
import { useWords } from '@/hooks/use-words';

export default function LegendRoute() {
  const words = useWords(legendWords);
  return (
    <Sheet title={words.title}>
      <PinKey />
      <FigureKey />
      <IconKey />
    </Sheet>
  );
}
