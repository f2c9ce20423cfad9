import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const COMMAND = fileURLToPath(new URL('../../bin/fire-asset-tracker.js', import.meta.url));

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** The built server, on a free loopback port and a throwaway data folder. */
export async function startServer(settings: Record<string, string> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'fire-'));
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', FIRE_DATA_DIR: dataDir, DATABASE_URL: '', ...settings };
  const child = spawn(process.execPath, [COMMAND, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /https?:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    void exited.then(([code]) => reject(new Error(`The server ended with status ${code} before it listened.`)));
  });

  return {
    url,
    dataDir,
    /** Runs the command line on this server's data and gives what it printed. */
    cli: async (...args: string[]) => (await promisify(execFile)(process.execPath, [COMMAND, ...args], { env })).stdout,
    async stop() {
      child.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
