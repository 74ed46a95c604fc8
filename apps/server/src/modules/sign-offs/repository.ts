import type { Database } from "../../database/connection";

export async function findLastSignedSequence(
  database: Database,
  studyId: string,
): Promise<number | null> {
  const { signedSequence } = await database
    .selectFrom("sign_offs")
    .select(({ fn }) => fn.max<number | null>("signedSequence").as("signedSequence"))
    .where("studyId", "=", studyId)
    .executeTakeFirstOrThrow();
  return signedSequence;
}
