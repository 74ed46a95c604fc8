export const comments = {
  textRequired: "Write something first.",
  permanence: "It is saved with your name and the time, and can’t be edited afterwards.",
  addendum: {
    title: "Addenda",
    add: "Add addendum",
    label: "Addendum",
    save: "Save addendum",
    placeholder: "A correction or a remark on this session",
  },
  followUp: {
    title: "Follow-ups",
    add: "Add follow-up",
    label: "Follow-up",
    save: "Save follow-up",
    placeholder: "Who is looking into it, or what has come to light?",
  },
  progressNote: {
    title: "Progress notes",
    add: "Add progress note",
    label: "Progress note",
    save: "Save note",
    placeholder: "What has been done, and what comes next?",
  },
} as const;
