import { ConfigurationError } from './config.ts';
import { isUnavailableError, unwrapQueryError } from './database/errors.ts';

/** Runs an entry point. A failure that the operator can fix prints one message instead of a stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (error instanceof ConfigurationError) {
      console.error(error.message);
    } else if (isUnavailableError(error)) {
      console.error('Cannot reach PostgreSQL. Check that it is running at DATABASE_URL.');
    } else {
      console.error(unwrapQueryError(error));
    }
    process.exit(1);
  }
}
