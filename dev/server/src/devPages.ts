import { Plan, SubscriptionStatus, type Workspace } from "@hazroom/domain/schemas/workspace";
import escapeHtml from "escape-html";
import type { MailInbox } from "./mailInbox";

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 500 16px/1.4 Inter, system-ui, sans-serif }
  body { max-width: 640px; margin: 40px auto; padding: 0 18px; background: light-dark(#F2F2F7, #141210) }
  section { margin: 12px 0; padding: 20px; border-radius: 22px; background: light-dark(#FFF, #1F1C1A) }
  h2 { margin: 0; font-size: 18px }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
  label, select, button { display: block; width: 100%; margin-top: 8px; font: inherit }
  select, button { height: 56px; padding: 0 16px; border-radius: 16px }
  button { margin-top: 20px; border: 0; background: #524646; color: #FFF; font-weight: 700 }`;

function renderPage(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${STYLE_SHEET}</style><h1>${title}</h1>${body}</html>`;
}

export function renderInboxPage(inbox: MailInbox): string {
  const sections = inbox
    .listMessages()
    .map(
      ({ subject, to, text }) =>
        `<section><h2>${escapeHtml(subject)}</h2>To ${escapeHtml(to)}<pre>${escapeHtml(text)}</pre></section>`,
    );
  return renderPage(
    "Development inbox",
    sections.join("") || "<p>No mail yet. Reload to check again.</p>",
  );
}

function renderSelect(
  label: string,
  name: string,
  values: readonly string[],
  selectedValue: string,
): string {
  const options = values.map(
    (value) => `<option${value === selectedValue ? " selected" : ""}>${value}</option>`,
  );
  return `<label>${label}<select name="${name}">${options.join("")}</select></label>`;
}

export function renderBillingPage(workspace: Workspace): string {
  return renderPage(
    "Development billing",
    `<p>This page stands in for the hosted billing page. It takes no payment.</p>
    <section><h2>${escapeHtml(workspace.name)} is on ${workspace.plan} (${workspace.subscriptionStatus})</h2>
    <form><input type="hidden" name="workspaceId" value="${workspace.id}">
      ${renderSelect("Plan", "plan", Plan.enum, workspace.plan)}
      ${renderSelect("Status", "subscriptionStatus", SubscriptionStatus.enum, workspace.subscriptionStatus === "none" ? "active" : workspace.subscriptionStatus)}
      <button>Save subscription</button>
    </form></section>`,
  );
}
