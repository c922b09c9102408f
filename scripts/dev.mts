/** `npm run dev`: prepares the database, then runs the API, its worker and the browser preview. */
import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import { z } from 'zod';

const POLL_INTERVAL_MS = 300;

const { API_PORT, PREVIEW_PORT } = z
  .object({ API_PORT: z.string().default('8000'), PREVIEW_PORT: z.string().default('8081') })
  .parse(process.env);
const apiUrl = `http://localhost:${API_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

function prepareDatabase(): void {
  const { error, status } = spawnSync('uv', ['run', 'python', '-m', 'dev', 'prepare'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (error) {
    console.error('Cannot run uv: install it, then run `uv sync --directory server`.');
  }
  if (status !== 0) {
    process.exit(1);
  }
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printInstructions(): Promise<void> {
  await Promise.all([waitUntilReachable(`${apiUrl}/health`), waitUntilReachable(previewUrl)]);
  console.log(`
Clearway is running. Press Ctrl-C to stop.

  Preview  ${previewUrl}
  Console  ${apiUrl}/console

Sign in with any email address. The code appears here and in the preview's control panel.
`);
}

prepareDatabase();

const { result } = concurrently(
  [
    { name: 'api', cwd: 'server', command: 'uv run python -m dev serve' },
    {
      name: 'worker',
      cwd: 'server',
      command: 'uv run celery --quiet --app clearway.worker worker --beat --concurrency 1',
    },
    {
      name: 'preview',
      command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: API_PORT },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

void printInstructions();
await result.catch(() => process.exit(1));
