import type { ReadContext, Reading } from '../../reader';
import { municipalityCodeOf, unknownArea, type Telegram } from '../telegram';
import { enterReport } from './ledger';
import { recordsAfter } from './records';
import { areaItemsOf, reportOn, type AreaItem, type Hazard } from './report';

/** One reading for each warning that the telegram states or ends, and one for each municipality without any. */
export async function* readWarnings(
  telegram: Telegram,
  hazards: Hazard[],
  { tx, gazetteer }: ReadContext,
): AsyncGenerator<Reading> {
  const items = areaItemsOf(telegram);
  if (items.length === 0)
    yield { outcome: 'rejected', line: 1, reason: 'the telegram lists no municipality' };
  const areas = new Map<string, AreaItem[]>();
  for (const [index, item] of items.entries()) {
    const code = municipalityCodeOf(item.Area, gazetteer);
    if (code) areas.set(code, [...(areas.get(code) ?? []), item]);
    else yield { outcome: 'rejected', line: index + 1, reason: unknownArea(item.Area) };
  }
  if (areas.size === 0) return;

  const entered = [];
  for (const hazard of hazards) {
    const report = reportOn(hazard, telegram, areas);
    entered.push({ hazard, report, known: await enterReport(tx, hazard, report) });
  }

  for (const [code, [first]] of areas) {
    const line = items.indexOf(first!) + 1;
    const readings = entered.flatMap(({ hazard, report, known }) => {
      const { own, others } = recordsAfter(report, known, hazard, code);
      return own.map((record, index): Reading => ({
        outcome: 'record',
        line,
        record,
        others: index ? [] : others,
      }));
    });
    yield* readings;
    if (readings.length === 0) yield { outcome: 'skipped', line, reason: 'no warning, or only an advisory' };
  }
}
