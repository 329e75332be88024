import type { Commands } from '../admin-context';

export const sourceCommands: Commands = () => {};
