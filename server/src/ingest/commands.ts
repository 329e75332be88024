import type { Commands } from '../admin-context';

export const importCommands: Commands = () => {};
