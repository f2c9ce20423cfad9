import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { overHttp, visitorOf } from './client';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

let isBuilt = false;

function launch(env: Record<string, string>, args: string[]) {
  if (!isBuilt) execFileSync(process.execPath, [fromRoot('scripts/build.js'), 'server']);
  isBuilt = true;
  const settings = { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...env };
  const child = spawn(process.execPath, [fromRoot('dist/main.js'), ...args], { env: settings });
  return { child, exited: once(child, 'exit'), stderr: text(child.stderr) };
}

/** Runs the built command to its end. */
export async function runCommand(env: Record<string, string>, ...args: string[]) {
  const { child, exited, stderr } = launch(env, args);
  return { stdout: await text(child.stdout), stderr: await stderr, status: (await exited)[0] };
}

/** The built server in a process of its own, on a free loopback port. */
export async function startServerProcess(env: Record<string, string>) {
  const { child, exited, stderr } = launch(env, ['serve']);
  const address = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', (line) => resolve(/https?:\S+/.exec(line)![0]));
    void exited.then(async () => reject(new Error(`The server did not start: ${await stderr}`)));
  });
  return {
    ...visitorOf(overHttp(address)),
    address,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return { status: (await exited)[0], stderr: await stderr };
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
