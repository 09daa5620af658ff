import { existsSync } from 'node:fs';

import { SetupError } from './commandLine';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { runCommand, type Command } from './processes';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

export function buildPythonCommand(args: string[], env: Record<string, string> = {}): Command {
  if (!existsSync(PYTHON_PATH)) {
    throw new SetupError(`server/.venv is missing. Run: ${INSTALL_COMMAND}`);
  }
  return {
    executable: PYTHON_PATH,
    args,
    cwd: SERVER_DIRECTORY,
    env: { PYTHONUNBUFFERED: '1', ...env },
  };
}

export function buildServerCommand(args: string[], env?: Record<string, string>): Command {
  return buildPythonCommand(['-m', 'shopbell', ...args], env);
}

/** Runs `python -m shopbell` and returns its standard output. */
export async function runServerCommand(
  args: string[],
  env?: Record<string, string>
): Promise<string> {
  const { stdout } = await runCommand(buildServerCommand(args, env));
  return stdout;
}
