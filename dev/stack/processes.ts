import { execFile, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const STOP_TIMEOUT_MS = 10_000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export interface Command {
  executable: string;
  args: string[];
  cwd: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

export interface Service {
  stop(): Promise<void>;
}

export interface ChildService extends Service {
  name: string;
  exited: Promise<void>;
}

export class CommandError extends Error {
  constructor(
    command: Command,
    readonly stderr: string
  ) {
    super(`Command failed: ${command.executable} ${command.args.join(' ')}\n${stderr}`);
  }
}

export function runCommand(command: Command): Promise<{ stdout: string; stderr: string }> {
  const { executable, args, cwd, env } = command;
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: MAX_OUTPUT_BYTES };
  return new Promise((resolve, reject) => {
    execFile(executable, args, options, (error, stdout, stderr) => {
      if (error) {
        reject(new CommandError(command, stderr.trim() || stdout.trim() || error.message));
      } else {
        resolve({ stdout: stdout.trim(), stderr: stderr.trim() });
      }
    });
  });
}

/** Starts a long-running process and passes each output line, prefixed by `name`, to `writeLog`. */
export function startProcess(
  name: string,
  { executable, args, cwd, env }: Command,
  writeLog: (line: string) => void
): ChildService {
  const child = spawn(executable, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => line.trim() && writeLog(`[${name}] ${line}`));
  }
  const exited = new Promise<void>(resolve => child.once('exit', () => resolve()));

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  }

  return { name, exited, stop };
}

export async function stopServices(services: Service[]): Promise<void> {
  await Promise.all(services.map(service => service.stop()));
}
