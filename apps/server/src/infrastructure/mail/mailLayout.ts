import escapeHtml from "escape-html";

type MailItem = { title: string; detail: string; url?: string };

/** Every string is plain text; the layout escapes it. */
export type Mail = {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A code to type on another device. */
  code?: string;
  items?: MailItem[];
  action?: { label: string; url: string };
  footnote: string;
};

// Mail clients ignore style sheets and most layout properties, hence tables and inline styles.
const TABLE_ATTRIBUTES = 'role="presentation" cellpadding="0" cellspacing="0"';
const FONT_FAMILY = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const SECONDARY_TEXT = "font-size:13px;line-height:19px;color:#635C57";

export function renderMailText(mail: Mail): string {
  const blocks = [
    mail.heading,
    ...mail.paragraphs,
    mail.code && `    ${mail.code}`,
    mail.items?.map(renderItemText).join("\n"),
    mail.action && `${mail.action.label}:\n${mail.action.url}`,
    `-- \nHazroom\n${mail.footnote}`,
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}

function renderItemText({ title, detail, url }: MailItem): string {
  return [`* ${title}`, detail, url].filter(Boolean).join("\n  ");
}

export function renderMailHtml(mail: Mail): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(mail.subject)}</title>
</head>
<body style="margin:0;background:#F2F2F7">
<table ${TABLE_ATTRIBUTES} width="100%"><tr><td align="center" style="padding:32px 16px">
<table ${TABLE_ATTRIBUTES} width="100%" style="max-width:540px;${FONT_FAMILY};color:#1C1917;word-break:break-word">
<tr><td style="padding:22px 28px;border-radius:22px 22px 0 0;border-bottom:4px solid #EA7600;background:#524646;color:#FFFFFF;font-size:20px;font-weight:700">Hazroom</td></tr>
<tr><td style="padding:28px 28px 12px;border-radius:0 0 22px 22px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:24px;line-height:30px">${escapeHtml(mail.heading)}</h1>
${mail.paragraphs.map(renderParagraphHtml).join("\n")}
${mail.code ? renderCodeHtml(mail.code) : ""}
${(mail.items ?? []).map(renderItemHtml).join("\n")}
${mail.action ? renderActionHtml(mail.action.label, mail.action.url) : ""}
</td></tr>
<tr><td style="padding:18px 28px;${SECONDARY_TEXT}">${escapeHtml(mail.footnote)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

function renderParagraphHtml(paragraph: string): string {
  return `<p style="margin:0 0 16px;font-size:15px;line-height:23px">${escapeHtml(paragraph)}</p>`;
}

function renderCodeHtml(code: string): string {
  return `<p style="margin:0 0 16px;padding:20px 8px;border-radius:16px;background:#F3F1EC;text-align:center;font:700 30px/36px 'SF Mono',Menlo,Consolas,monospace;letter-spacing:3px">${escapeHtml(code)}</p>`;
}

function renderItemHtml({ title, detail, url }: MailItem): string {
  const titleHtml = url
    ? `<a href="${escapeHtml(url)}" style="color:#9A4300">${escapeHtml(title)}</a>`
    : escapeHtml(title);
  return `<p style="margin:0 0 8px;padding:12px 16px;border-radius:14px;background:#F3F1EC;font-size:15px;line-height:22px"><strong>${titleHtml}</strong><br><span style="${SECONDARY_TEXT}">${escapeHtml(detail)}</span></p>`;
}

function renderActionHtml(label: string, url: string): string {
  return `<table ${TABLE_ATTRIBUTES} width="100%" style="margin:16px 0"><tr><td align="center" style="border-radius:16px;background:#C05400"><a href="${escapeHtml(url)}" style="display:block;padding:16px;color:#FFFFFF;font-size:16px;font-weight:700;text-decoration:none">${escapeHtml(label)}</a></td></tr></table>`;
}
