import type { Commands } from '../admin-context';

export const moderatorCommands: Commands = () => {};
