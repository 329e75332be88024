import type { Place } from '@machiakari/core/api/places';
import {
  COVERS,
  type Cover,
  type Coverage,
  type Source,
  type SourceState,
} from '@machiakari/core/api/sources';
import { DAY_MS } from '@machiakari/core/time';
import type { Db } from '../../db/connect';
import { listCategories } from '../../incidents/categories';
import { stateOfSchedule } from '../schedules';
import { yearsHeld } from './holdings';
import { profilesFor, type Profile } from './profiles';
import { reachInWords } from './reach';

/** An operator may import a source on a schedule of their own. It counts as current while its records are this new. */
const IMPORTED_CURRENT_DAYS = 14;
/** A source that does not say what it reports is taken to report what it has within this time. */
const USUAL_CATEGORY_DAYS = 90;

/** What needs attention comes first. */
const STATE_ORDER: SourceState[] = ['failing', 'stale', 'current', 'waiting', 'past'];

const newestOf = ({ holdings }: Profile) => Math.max(0, ...holdings.month.map(({ newestAt }) => newestAt));

function stateOf(profile: Profile, now: number): SourceState {
  const { kind, schedule } = profile;
  if (kind === 'yearly') return 'past';
  const fetching = schedule && stateOfSchedule(schedule, new Date(now));
  if (fetching && fetching !== 'disabled') return fetching;
  const days = Math.min(IMPORTED_CURRENT_DAYS, schedule?.definition.quietDays ?? Infinity);
  // What a source brought before it was disabled is no sign that more will come.
  return newestOf(profile) > Math.max(now - days * DAY_MS, Number(schedule?.checkedAt ?? 0))
    ? 'current'
    : 'past';
}

function coverBy(profile: Profile, state: SourceState, category: string, now: number): Cover {
  const held = profile.holdings.category.find(({ value }) => value === category);
  const isUsual =
    profile.facts?.categories?.includes(category) ??
    (held && held.newestAt > now - USUAL_CATEGORY_DAYS * DAY_MS);
  if (state === 'current' && isUsual) return 'current';
  return held || (isUsual && profile.kind === 'feed') ? 'past' : 'none';
}

function present(profile: Profile, state: SourceState, categories: string[]): Source {
  const { name, kind, reach, holdings, facts, schedule } = profile;
  const own = (kind === 'feed' && facts?.categories) || holdings.category.map(({ value }) => value);
  const newest = newestOf(profile);
  return {
    name,
    kind,
    state,
    area: reachInWords(reach),
    categories: categories.filter((code) => own.includes(code)),
    years: kind === 'yearly' ? yearsHeld(holdings) : [],
    newestAt: newest ? new Date(newest).toISOString() : null,
    checkedAt: (kind === 'feed' && schedule?.checkedAt?.toISOString()) || null,
    rhythm: (kind === 'feed' && facts?.rhythm) || null,
    licence: facts?.licence ?? null,
    url: facts?.options.sourceUrl ?? null,
  };
}

/** The sources of a municipality, or of the whole country, and how well they cover each category. */
export async function coverageOf(db: Db, now: Date, place: Place | null): Promise<Coverage> {
  const [profiles, known] = await Promise.all([
    profilesFor(db, place?.municipalityCode ?? undefined),
    listCategories(db),
  ]);
  const codes = known.filter(({ active }) => active).map(({ code }) => code);
  const judged = profiles
    .map((profile) => ({ profile, state: stateOf(profile, now.getTime()) }))
    .sort((a, b) => STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state));

  const categories = codes.map((code) => {
    const covers = judged.map(({ profile, state }) => {
      const cover = coverBy(profile, state, code, now.getTime());
      return cover === 'current' && !place && profile.reach !== 'nation' ? 'partial' : cover;
    });
    return { code, cover: COVERS.findLast((cover) => covers.includes(cover)) ?? 'none' };
  });
  return {
    place,
    categories,
    items: judged.map(({ profile, state }) => present(profile, state, codes)),
    nextCursor: null,
  };
}
