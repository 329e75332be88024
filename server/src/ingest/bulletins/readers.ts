import type { Reader } from '../reader';
import { feedReader } from './feed';
import { tokyoReader } from './tokyo';

export const BULLETIN_READERS: Reader[] = [tokyoReader, feedReader];
