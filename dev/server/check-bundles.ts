import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError, runProgram } from '@machiakari/server/operator-error';
import { runExpo } from './expo';
import { TRIAL_RELEASE } from './local-settings';

const PLATFORMS = ['ios', 'android'];
const OURS = /^\/?(mobile|core)\//;
const NOT_FOR_RELEASE = /^\/?(dev|test|bench|server)\/|@machiakari\/(dev|test|bench|server)\/|maplibre-gl/;

async function modulesOf(folder: string, platform: string): Promise<string[]> {
  const bundles = join(folder, '_expo/static/js', platform);
  const maps = (await readdir(bundles)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(join(bundles, name), 'utf8')));
  return texts.flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
}

/** Exports the phones' release bundles, and reads from their source maps what each of them holds. */
runProgram(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'machiakari-bundles-'));
  try {
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    // Hermes ships no compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    await runExpo(
      'mobile',
      ['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', folder],
      TRIAL_RELEASE,
    );

    for (const platform of PLATFORMS) {
      const modules = await modulesOf(folder, platform);
      const ours = modules.filter((path) => OURS.test(path));
      const strays = modules.filter((path) => NOT_FOR_RELEASE.test(path));
      if (strays.length > 0)
        throw new OperatorError(`The ${platform} release bundle holds:\n${strays.join('\n')}`);
      if (!ours.some((path) => path.endsWith('platform/crash-reports.ts'))) {
        throw new OperatorError(`The ${platform} bundle was not made from the release entry.`);
      }
      console.log(
        `${platform}: ${modules.length} modules, ${ours.length} of them ours, none from dev/ or test/`,
      );
    }
  } finally {
    await rm(folder, { recursive: true });
  }
});
