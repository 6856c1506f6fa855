/** Runs a command-line tool, and turns a failure into its message and a failing exit code. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
