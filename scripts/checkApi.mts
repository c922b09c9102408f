/** Fails if server/openapi.json or the generated client differs from what the server produces. */
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function isIdentical(committedPath: string, generatedPath: string): boolean {
  const diffArguments = ['diff', '--no-index', '--stat', committedPath, generatedPath];
  return spawnSync('git', ['--no-pager', ...diffArguments], { stdio: 'inherit' }).status === 0;
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'clearway-api-'));
const schemaPath = join(outputDirectory, 'openapi.json');
const clientDirectory = join(outputDirectory, 'generated');

try {
  execFileSync('uv', ['run', 'python', '-m', 'dev.export_openapi', schemaPath], { cwd: 'server' });
  execFileSync('npx', ['openapi-ts', '--output', clientDirectory]);
  if (
    !isIdentical('server/openapi.json', schemaPath) ||
    !isIdentical('src/shared/api/generated', clientDirectory)
  ) {
    console.error('The OpenAPI file or its client has drifted. Run `npm run generate:api`.');
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
