import { EventEmitter, once } from "node:events";
import { restrictTo, startFaultProxy } from "../offline/faultProxy";
import { expect, test } from "../support/fixtures";
import { getTile, openPhotos, takePhoto } from "./photoActions";

test("a tile shows upload progress until the server confirms the photo", async ({
  page,
  server,
  workshop: { chair, study },
}) => {
  const gate = new EventEmitter();
  const release = once(gate, "release");
  const proxy = await startFaultProxy(server.url);
  page.once("close", proxy.close);
  proxy.intercept(
    restrictTo(/^\/studies\/.+\/photos$/, (request, forward) =>
      release.then(() => forward(request)),
    ),
  );
  await openPhotos(page, chair, study.title, proxy.url);

  await takePhoto(page, "Flange");
  await expect(getTile(page, "Flange")).toContainText(/Uploading \d+%/);

  gate.emit("release");
  await expect(getTile(page, "Flange")).toContainText("Uploaded");
});
