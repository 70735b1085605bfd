import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SERVER_FOLDER = join(__dirname, '../../server');

/** Runs `npm run build` into a folder of its own, so that it disturbs no other build. */
export async function buildServer() {
  const outdir = join(SERVER_FOLDER, 'dist', randomUUID());
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', `--outdir=${outdir}`],
    { cwd: SERVER_FOLDER },
  );
  return {
    main: join(outdir, 'main.js'),
    remove: () => rm(outdir, { recursive: true }),
  };
}

/** Starts Node on a free loopback port, and waits until it prints its address. */
export async function spawnServer(
  nodeArguments: string[],
  settings: Record<string, string>,
) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const ended = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const hear = (chunk: Buffer) => {
      output += chunk.toString();
      const address = /serving at (\S+)\n/.exec(output);
      if (address) {
        resolve(address[1]);
      }
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    ended.then(() => reject(new Error(output)), reject);
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Answers the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
}
