import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');

/** Runs a program under `node_modules` and gives what it printed. */
export async function runTool(
  program: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    path.join(ROOT, 'node_modules', program),
    args,
    { cwd: ROOT, env: { ...process.env, ...env }, maxBuffer: Infinity },
  );
  return stdout;
}
