import type { Reader } from '../reader';

export const JMA_READERS: Reader[] = [];
