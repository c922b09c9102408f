import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { z } from 'zod';

const CHROMIUM_EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const variables = z
  .object({
    E2E_API_PORT: z.string().default('8600'),
    E2E_PREVIEW_PORT: z.string().default('8681'),
    DATABASE_URL: z.string().default('postgresql://localhost:5432/clearway'),
    CHROMIUM_PATH: z.string().optional(),
    PATH: z.string(),
  })
  .parse(process.env);

const databaseUrl = new URL(variables.DATABASE_URL);
databaseUrl.pathname = 'clearway_e2e';

export const API_URL = `http://localhost:${variables.E2E_API_PORT}`;
export const PREVIEW_URL = `http://localhost:${variables.E2E_PREVIEW_PORT}`;
export const APP_URL = `${PREVIEW_URL}/?view=app&apiPort=${variables.E2E_API_PORT}`;

/** Keeps the servers under test apart from a developer's own `npm run dev`. */
export const SERVER_ENVIRONMENT = {
  API_PORT: variables.E2E_API_PORT,
  PREVIEW_PORT: variables.E2E_PREVIEW_PORT,
  DATABASE_URL: databaseUrl.href,
  DATA_DIRECTORY: resolve('server/data/e2e'),
  OSM_EXTRACT_PATH: '',
};

export function findChromiumPath(): string {
  const candidatePaths = variables.PATH.split(delimiter).flatMap(directory =>
    CHROMIUM_EXECUTABLE_NAMES.map(name => join(directory, name)),
  );
  const chromiumPath = variables.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
  return chromiumPath;
}
