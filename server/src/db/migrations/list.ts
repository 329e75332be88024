import { accounts } from './001-accounts';
import { places } from './002-places';
import { incidents } from './003-incidents';
import { bulletins } from './004-bulletins';
import { jma } from './005-jma';
import { sources } from './006-sources';
import { watches } from './007-watches';
import { clips } from './008-clips';
import { posts } from './009-posts';
import { editions } from './010-editions';

/** In order. A released migration is never edited: a change to the schema is a new one at the end. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-places': places,
  '003-incidents': incidents,
  '004-bulletins': bulletins,
  '005-jma': jma,
  '006-sources': sources,
  '007-watches': watches,
  '008-clips': clips,
  '009-posts': posts,
  '010-editions': editions,
};
