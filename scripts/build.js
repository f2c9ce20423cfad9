// Builds the server and the web app into dist, each only if its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';
import { EXPO_ENV, ROOT, run } from './run.js';

const DIST = join(ROOT, 'dist');
const SHARED_SOURCES = ['core/src', 'package.json', 'package-lock.json', 'scripts/build.js'];

function filesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !['node_modules', 'test', 'dist', 'android', 'ios'].includes(name))
    .filter((name) => !name.startsWith('.') && !name.endsWith('.tsbuildinfo'))
    .flatMap((name) => filesIn(join(path, name)));
}

async function buildIfStale(name, source, output, make) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_SOURCES, source].flatMap(filesIn))
    hash.update(file).update(readFileSync(join(ROOT, file)));
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, 'node_modules/.cache/fire-asset-tracker', name);
  if (existsSync(join(DIST, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log(`Building the ${name}…`);
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}

function bundleServer() {
  const workers = filesIn('server/src').filter((file) => file.endsWith('.worker.ts'));
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  return build({
    absWorkingDir: ROOT,
    entryPoints: Object.fromEntries(['server/src/main.ts', ...workers].map((file) => [basename(file, '.ts'), file])),
    outdir: DIST,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}

function exportWebApp() {
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', join('..', 'dist', 'web')], {
    cwd: join(ROOT, 'app'),
    env: EXPO_ENV,
  });
}

const only = process.argv[2];
if (only !== 'web') await buildIfStale('server', 'server/src', 'main.js', bundleServer);
if (only !== 'server') await buildIfStale('web app', 'app', 'web/index.html', exportWebApp);
