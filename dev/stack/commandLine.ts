/** A problem that the developer can fix. Its message is one line that says how. */
export class SetupError extends Error {}

/** Runs `main` and exits. A SetupError is printed without a stack trace. */
export function runCommandLine(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    }
  );
}
