import { DAY_MS } from '@machiakari/core/time';
import { takeTurn } from '../../db/locks';
import type { ReadContext, Reading } from '../reader';
import { readQuake } from './quakes/read-quake';
import { openTelegram } from './telegram';
import { readWarnings } from './warnings/read-warnings';
import { hazardsToldBy } from './warnings/report';

const QUAKE_TYPE = '震源・震度に関する情報';

export async function* readTelegram(xml: string, context: ReadContext): AsyncGenerator<Reading> {
  const telegram = openTelegram(xml);
  const hazards = hazardsToldBy(telegram);
  if (!telegram.isReal) yield { outcome: 'skipped', line: 1, reason: 'a drill or a test' };
  else if (telegram.type !== QUAKE_TYPE && hazards.length === 0)
    yield {
      outcome: 'skipped',
      line: 1,
      reason: `${telegram.type} has no warnings or intensities by municipality`,
    };
  else if (telegram.reportedAt > context.now.getTime() + DAY_MS)
    yield { outcome: 'rejected', line: 1, reason: 'its report time is in the future' };
  else {
    await takeTurn(context.tx, 'jma');
    yield* hazards.length > 0 ? readWarnings(telegram, hazards, context) : readQuake(telegram, context);
  }
}
