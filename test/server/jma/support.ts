import { beforeEach } from 'vitest';
import { setUpImports } from '../../support/imports';
import { minute } from './telegrams';

/** `setUpImports`, twenty days after the telegrams begin, and with their ledgers cleared too. */
export function setUpTelegrams() {
  const imports = setUpImports({ towns: false });
  const reset = () =>
    imports.query('delete from incidents; delete from jma_warning_reports; delete from jma_quake_reports');
  const shown = async () => (await imports.stored()).filter(({ status }) => status !== 'withdrawn');
  beforeEach(async () => {
    imports.server.services.clock = () => minute(20 * 24 * 60);
    await reset();
  });
  return {
    reset,
    load: imports.load,
    /** Imports each in turn, and returns the incidents that are then on the map. */
    async send(...telegrams) {
      for (const telegram of telegrams) await imports.load(telegram);
      return shown();
    },
  };
}

/** What does not depend on when, or in which order, the incidents were stored. */
export const contentOf = (incidents) =>
  incidents.map(({ id, ingestedAt, ...rest }) => JSON.stringify(rest)).sort();
