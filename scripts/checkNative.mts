/** Checks as much of the Android and iOS release builds as is possible without their SDKs. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import packageManifest from '../package.json';

type NativePlatform = 'android' | 'ios';

const DEV_SOURCE_PATTERN = /^\/dev\/|node_modules\/(maplibre-gl|react-native-web|react-dom)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function runTool(commandArguments: string[]): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', commandArguments, { env, encoding: 'utf8' });
}

/** Bundles index.ts, compiles it to Hermes bytecode and returns the paths of its modules. */
function compileBundle(platform: NativePlatform, outputDirectory: string): string[] {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runTool([
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.ts',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(HERMESC_PATH, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  const sourceMap: unknown = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const { sources } = z.object({ sources: z.array(z.string()) }).parse(sourceMap);
  return sources.map(source => source.replace(process.cwd(), ''));
}

function listLinkedPackages(platform: NativePlatform): string[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runTool(['expo-modules-autolinking', command, '--json', '--platform', platform]));
  const { dependencies } = z
    .object({ dependencies: z.looseObject({}) })
    .parse(runAutolinking('react-native-config'));
  const { modules } = z
    .object({ modules: z.array(z.object({ packageName: z.string() })) })
    .parse(runAutolinking('resolve'));
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

function listNativeDependencies(platform: NativePlatform): string[] {
  return Object.keys(packageManifest.dependencies).filter(name =>
    readdirSync(join('node_modules', name)).some(
      entry => entry === platform || (platform === 'ios' && entry === 'apple'),
    ),
  );
}

function checkPlatform(platform: NativePlatform, outputDirectory: string): void {
  const sources = compileBundle(platform, outputDirectory);
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  const devSources = sources.filter(source => DEV_SOURCE_PATTERN.test(source));
  assert.ok(devSources.length === 0, `The ${platform} bundle holds ${devSources.join(', ')}`);

  const linkedPackages = listLinkedPackages(platform);
  const unlinked = listNativeDependencies(platform).filter(name => !linkedPackages.includes(name));
  assert.ok(unlinked.length === 0, `Autolinking for ${platform} misses ${unlinked.join(', ')}`);

  console.log(
    `${platform}: ${sources.length} modules compiled, ${linkedPackages.length} packages linked`,
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'clearway-native-'));
try {
  checkPlatform('android', outputDirectory);
  checkPlatform('ios', outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
