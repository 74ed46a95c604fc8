import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

type MailMessage = { to: string; subject: string; text: string; html: string };

export type MailInbox = {
  smtpUrl: string;
  /** Returns the messages for the address `to`, or all of them, newest first. */
  listMessages: (to?: string) => MailMessage[];
  close: () => Promise<void>;
};

/** Starts an SMTP server on loopback that keeps what it receives in memory. */
export async function startMailInbox(port = 0): Promise<MailInbox> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.unshift({ to: address.toLowerCase(), subject, text, html: html || "" });
        }
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message raises an error on the server object.
  smtpServer.on("error", (error) => console.warn(`SMTP inbox: ${error.message}`));
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    listMessages: (to) =>
      messages.filter((message) => !to || message.to === to.trim().toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
