import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const FIXTURE_DIRECTORY = resolve(ROOT_DIRECTORY, 'node_modules/.cache/pack-fixtures');

/** Jest's global set-up for `*.pack.test.ts`. It needs PostgreSQL, as the server's tests do. */
export default function buildPackFixtures(): void {
  const command = ['python', '-m', 'tests.region_packs.phone_fixtures', FIXTURE_DIRECTORY];
  execFileSync('uv', ['run', ...command], {
    cwd: resolve(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}
