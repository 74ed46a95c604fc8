import { sql } from "kysely";
import { expect, it, vi } from "vitest";
import { createEvidenceFixture, runVerification } from "../../../test/audit/evidenceFixture";
import { runAsOwner } from "../../../test/audit/tampering";
import { createParkMutation, sendMutations } from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

it("verifies a large study outside the server's process, and finds exactly its faults", async () => {
  const { admin, studyId, photo } = await createEvidenceFixture(server);
  const { database, fileStorage } = server.context;
  for (const length of [500, 500]) {
    await sendMutations(
      admin,
      studyId,
      Array.from({ length }, () => createParkMutation()),
    );
  }
  await runAsOwner(database, sql`UPDATE questions SET text = 'Altered' WHERE number = 900`);
  await fileStorage.deleteFile(photo.storageKey);
  const openFile = vi.spyOn(fileStorage, "openFile");

  const { failures } = await runVerification(admin, studyId);

  expect(failures).toMatchObject([
    { code: "record_altered", recordNumber: 900, fields: ["text"] },
    { code: "file_missing", targetId: photo.id },
  ]);
  expect(openFile).not.toHaveBeenCalled();
});
