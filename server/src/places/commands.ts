import type { Commands } from '../admin-context';

export const placeCommands: Commands = () => {};
