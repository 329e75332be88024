import { jstParts } from '@machiakari/core/time';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { searchWords } from '@/constants/i18n/search';
import { RECENT_DAYS } from '@/constants/map';
import { useLanguage, useWords } from '@/hooks/use-words';
import { periodInWords, samePeriod, wholeYear } from '@/utils/filter-in-words';
import { ALL_DATES, type Period } from '@/utils/view-address';
import { ChipGroup } from './ChipGroup';
import { ChoiceField } from './ChoiceField';
import { DateRangeFields, type PeriodChoosing } from './DateRangeFields';

/** The police's open data begins with this year. */
const FIRST_YEAR = 2018;

const RECENT = [...RECENT_DAYS.map((days) => ({ days })), ALL_DATES];

function yearsSoFar(): Period[] {
  const { year } = jstParts(new Date());
  return Array.from({ length: year - FIRST_YEAR + 1 }, (_, back) => wholeYear(year - back));
}

export function PeriodPicker({ value, onChange }: PeriodChoosing) {
  const words = useWords(searchWords);
  const language = useLanguage();
  const [open, setOpen] = useState(false);

  function choose(period: Period) {
    setOpen(false);
    onChange({ ...ALL_DATES, ...period });
  }

  function chipFor(period: Period) {
    const label = periodInWords(period, language);
    return (
      <Chip key={label} label={label} selected={samePeriod(period, value)} onPress={() => choose(period)} />
    );
  }

  return (
    <>
      <ChoiceField label={words.dates} value={periodInWords(value, language)} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={words.dates} onClose={() => setOpen(false)}>
          <ChipGroup label={words.recent}>{RECENT.map(chipFor)}</ChipGroup>
          <ChipGroup label={words.byYear}>{yearsSoFar().map(chipFor)}</ChipGroup>
          <DateRangeFields value={value} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
