/** A start-up failure that an operator can fix. Entry points print its message without a stack. */
export class ConfigurationError extends Error {
  override readonly name = "ConfigurationError";
}

/** Prints the failure of an entry point and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
