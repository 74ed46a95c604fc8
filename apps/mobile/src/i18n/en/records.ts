export const records = {
  searchPlaceholder: "Text, number or tag",
  filters: "Filters",
  clearFilters: "Clear filters",
  notSynced: "Not synced",
  rejectedTitle: "One of your changes wasn’t saved.",
  rejectedMessage: "It is kept on this device.",
  review: "Review",
  conflict:
    "Someone else changed this while you were editing.\n{{current}}\nSave again to replace their change with yours.",
} as const;
