import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SERVER_DIRECTORY = join(__dirname, '../../server');

/** Jest's global set-up for `*.pack.test.ts`. It needs PostgreSQL, as the server's tests do. */
export default function buildPackFixtures(): void {
  const directory = mkdtempSync(join(tmpdir(), 'clearway-packs-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  process.env.PACK_FIXTURE_DIRECTORY = directory;
  const command = ['python', '-m', 'tests.region_packs.phone_fixtures', directory];
  execFileSync('uv', ['run', ...command], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
}
