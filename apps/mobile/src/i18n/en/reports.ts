export const reports = {
  title: "Reports",
  formats: {
    pdf: {
      name: "PDF report",
      description:
        "The whole record, ready to send: team, questions, recommendations, AI decisions, photos and sign-offs.",
      request: "Request PDF",
    },
    xlsx: {
      name: "Excel workbook",
      description:
        "Recommendations, questions, attendance and AI decisions as sheets you can filter.",
      request: "Request workbook",
    },
    bundle: {
      name: "Evidence bundle",
      description:
        "The signed audit trail with every photo and drawing. Anyone can verify it without an account.",
      request: "Request bundle",
    },
  },
  listTitle: "Exports of this study",
  search: "Search exports",
  requestedBy: "{{name}} · {{time}}",
  kilobytes: "{{size}} kB",
  megabytes: "{{size}} MB",
  states: { requested: "Preparing", ready: "Ready", failed: "Failed", erased: "Erased" },
  requested: "{{name}} requested",
  requestedHint: "You will find it under “Exports of this study”.",
  preparing: "Preparing the {{name}}",
  preparingHint: "You can leave this screen. It will be here when it is ready.",
  errors: {
    render_failed:
      "The server could not produce this export. Request it again, and tell your admin if it fails twice.",
    photo_redacted: "It held a photo that was later redacted. Request a new one.",
  },
  view: "View",
  viewLabel: "View the report of {{time}}",
  download: "Download",
  downloadLabel: "Download the {{name}} of {{time}}",
  downloadFailed: "The download did not start",
  requestFailed: "The export was not requested",
  unavailableTitle: "This export is not available",
  emptyTitle: "No exports yet",
  emptyMessage: "Each export you request is kept here, as the study stood at that moment.",
  planMessage: "Exports are part of the Professional and Team plans.",
  offlineMessage: "Exports are made on the server, so they need a connection.",
  unsynced_one:
    "{{count}} item on this device has not synced, and will be missing from an export made now.",
  unsynced_other:
    "{{count}} items on this device have not synced, and will be missing from an export made now.",
} as const;
