import type { Attribute } from '@machiakari/core/attributes/groups';
import type { IncidentRecord } from '../reader';
import {
  ACCIDENT_KINDS,
  FATAL,
  PARTIES,
  ROAD_SHAPES,
  SINGLE_VEHICLE,
  SLIPPERY_SURFACES,
  WEATHER,
} from './codes';
import type { Accident } from './layout';

/** An age band's code is its first year. The youngest runs from 0 to 24, so no band means "child". */
const isHurtElder = (age: number, harm: number) => (age === 65 || age === 75) && (harm === 1 || harm === 2);

/** Puts a row's codes into plain sentences. They say who was involved, never who was at fault. */
export function describeAccident(code: Accident): Pick<IncidentRecord, 'title' | 'summary' | 'attributes'> {
  const [dead, injured, kind] = [code('dead'), code('injured'), code('kind')];
  const isFatal = code('severity') === FATAL || dead > 0;
  const [first, second] = [PARTIES.get(code('partyA')), PARTIES.get(code('partyB'))];
  const road = ROAD_SHAPES.get(code('roadShape'));
  const weather = WEATHER.get(code('weather'));

  const attributes: Attribute[] = [isFatal ? 'fatal accident' : 'injury accident'];
  if (first?.attribute) attributes.push(first.attribute);
  if (second?.attribute) attributes.push(second.attribute);
  if (road) attributes.push('street');
  if (isHurtElder(code('ageA'), code('harmA')) || isHurtElder(code('ageB'), code('harmB')))
    attributes.push('elderly victim');

  return {
    title: `${ACCIDENT_KINDS.get(kind) ?? ''}${isFatal ? '死亡事故' : '負傷事故'}`,
    summary:
      (road ? `${road}で、` : '') +
      involved(first?.name ?? second?.name, first && second?.name, kind) +
      toll(dead, injured) +
      (weather ? `天候は${weather}でした。` : '') +
      (SLIPPERY_SURFACES.get(code('surface')) ?? ''),
    attributes,
  };
}

function involved(one: string | undefined, other: string | undefined, kind: number): string {
  if (!one) return '交通事故';
  if (kind === SINGLE_VEHICLE) return `${one}の単独事故`;
  if (!other) return `${one}が関係する事故`;
  return one === other ? `${one}どうしの事故` : `${one}と${other}の事故`;
}

function toll(dead: number, injured: number): string {
  if (injured > 0) return `があり、${dead > 0 ? `${dead}人が亡くなり、` : ''}${injured}人がけがをしました。`;
  return dead > 0 ? `があり、${dead}人が亡くなりました。` : 'がありました。';
}
