import type { Reader } from '../reader';

export const BULLETIN_READERS: Reader[] = [];
