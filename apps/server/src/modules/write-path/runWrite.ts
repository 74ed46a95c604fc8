import type { ServerContext } from "../../context";
import type { WriteScope } from "./LogWriter";

/**
 * Runs `write` in one transaction, stores what it appended to the logs that it opened, commits, and
 * then notifies devices. If anything throws before the commit, nothing is stored.
 */
export async function runWrite<Result>(
  context: ServerContext,
  write: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  const writers: WriteScope["writers"] = [];
  const result = await context.database.transaction().execute(async (transaction) => {
    const writeResult = await write({ context, transaction, writers });
    for (const writer of writers) await writer.flush();
    return writeResult;
  });
  for (const writer of writers) await writer.notifyMembers();
  return result;
}
