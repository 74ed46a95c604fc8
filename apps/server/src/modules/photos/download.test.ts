import { describe, expect, it } from "vitest";
import { addMember, createUser } from "../../../test/fixtures";
import { createJpeg } from "../../../test/photoFixtures";
import { useTestServer } from "../../../test/testServer";
import { createUploadFixture } from "../../../test/uploadFixture";

const server = useTestServer();
const jpeg = await createJpeg();

describe.each(["file", "thumbnail"])("GET /photos/:id/%s", (variant) => {
  it("is private to active members, also on revalidation", async () => {
    const { admin, workspaceId, uploadPhoto } = await createUploadFixture(server);
    const member = await addMember(server, workspaceId);
    const outsider = await createUser(server);
    const url = `/photos/${(await uploadPhoto(jpeg)).body.id}/${variant}`;

    const { headers } = await member.get(url);
    const revalidation = { "if-none-match": headers.get("etag")! };

    expect(headers.get("content-type")).toBe("image/jpeg");
    expect(headers.get("cache-control")).toBe("private, no-cache");
    expect((await member.get(url, revalidation)).status).toBe(304);
    expect((await server.anonymous.get(url)).status).toBe(401);
    expect((await outsider.get(url)).status).toBe(404);
    await admin.patch(`/memberships/${member.membershipId}`, { active: false });
    expect((await member.get(url, revalidation)).status).toBe(404);
  });
});
