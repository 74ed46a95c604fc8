import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import type { ServerContext } from "../../context";
import { deliverMail } from "./jobs";
import { createSmtpMailer } from "./Mailer";
import { type Mail, renderMailHtml, renderMailText } from "./mailLayout";

const MAIL: Mail = {
  to: "amara@example.com",
  subject: "Subject",
  heading: "Heading",
  paragraphs: ["First.", "Second."],
  items: [{ title: "R-7", detail: "Due 9 March", url: "https://hazroom.example/r7" }],
  action: { label: "Open", url: "https://hazroom.example/?a=1&b=2" },
  footnote: "Footnote.",
};

it("writes the text part with its links intact", () => {
  expect(renderMailText(MAIL)).toBe(`Heading

First.

Second.

* R-7
  Due 9 March
  https://hazroom.example/r7

Open:
https://hazroom.example/?a=1&b=2

--\x20
Hazroom
Footnote.
`);
});

it("escapes every field of the HTML part", () => {
  const text = '"><marquee>';
  const html = renderMailHtml({
    ...MAIL,
    subject: text,
    heading: text,
    paragraphs: [text],
    code: text,
    items: [{ title: text, detail: text, url: text }],
    action: { label: text, url: text },
    footnote: text,
  });

  expect(html).not.toContain("<marquee");
  expect(html.match(/&quot;&gt;&lt;marquee&gt;/g)).toHaveLength(10);
});

describe("deliverMail", () => {
  async function deliverToRefusingServer(responseCode: number) {
    const smtpServer = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error("refused"), { responseCode })),
    });
    await new Promise<void>((resolve) => smtpServer.listen(0, "127.0.0.1", resolve));
    onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
    const { port } = smtpServer.server.address() as AddressInfo;
    const mailer = createSmtpMailer({
      smtpUrl: `smtp://127.0.0.1:${port}`,
      mailFrom: "hazroom@example.com",
    });
    return deliverMail({ mailer, logger: { warn: vi.fn() } } as unknown as ServerContext, MAIL);
  }

  it("fails, so that its job is retried, when the recipient is deferred", async () => {
    await expect(deliverToRefusingServer(451)).rejects.toMatchObject({ responseCode: 451 });
  });

  it("ends its job when the recipient is refused permanently", async () => {
    await expect(deliverToRefusingServer(550)).resolves.toBeUndefined();
  });
});
