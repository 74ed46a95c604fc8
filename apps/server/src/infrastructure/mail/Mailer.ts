import { createTransport } from "nodemailer";
import { type Mail, renderMailHtml, renderMailText } from "./mailLayout";

export type Mailer = {
  sendMail(mail: Mail): Promise<void>;
  close(): void;
};

/** Nodemailer's own timeouts are minutes long, and a stalled delivery occupies a job worker. */
const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer(settings: { smtpUrl: string; mailFrom: string }): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({
        from: settings.mailFrom,
        to: { name: "", address: mail.to },
        subject: mail.subject,
        text: renderMailText(mail),
        html: renderMailHtml(mail),
        headers: { "Auto-Submitted": "auto-generated" },
      });
    },
    close: () => transport.close(),
  };
}
