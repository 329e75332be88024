import type { Gazetteer, Within } from '../../places/gazetteer';
import type { IncidentRecord } from '../reader';

export interface ReportText extends Within {
  title: string;
  body: string;
  publishedAt: Date;
}

export type TextReading = Pick<
  IncidentRecord,
  'summary' | 'occurredAt' | 'timePrecision' | 'place' | 'attributes'
> & {
  /** Null where the text tells of no incident. */
  category: string | null;
};

/** What a report in free Japanese text says happened, when, where and to whom. */
export function readText(text: ReportText, _gazetteer: Gazetteer): TextReading {
  return {
    category: null,
    summary: text.body,
    occurredAt: null,
    timePrecision: 'unknown',
    place: {},
    attributes: [],
  };
}
