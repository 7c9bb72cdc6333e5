/** A problem that the user can put right. It is shown as its message alone, with no stack trace. */
export class UsageError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof UsageError ? error.message : error);
  process.exit(1);
}
