import path from 'node:path';

import { SetupError } from './commandLine';
import { DEV_DIRECTORY } from './paths';
import { CommandError, runCommand } from './processes';
import { buildPythonCommand } from './python';

async function runDatabaseCommand(databaseUrl: string, args: string[]): Promise<string> {
  const command = buildPythonCommand([path.join(DEV_DIRECTORY, 'database.py'), ...args], {
    DATABASE_URL: databaseUrl,
  });
  try {
    return (await runCommand(command)).stdout;
  } catch (error) {
    if (error instanceof CommandError) {
      throw new SetupError(
        `Start PostgreSQL, or set DATABASE_URL to a role that may create databases (postgresql://USER:PASSWORD@localhost/shopbell). Cause: ${error.stderr}`
      );
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runDatabaseCommand(databaseUrl, ['create']);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runDatabaseCommand(databaseUrl, ['drop']);
}

export async function findStoreId(databaseUrl: string, storeName: string): Promise<string | null> {
  return (await runDatabaseCommand(databaseUrl, ['find-store', storeName])) || null;
}
