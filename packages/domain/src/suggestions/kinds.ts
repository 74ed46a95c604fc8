export const SUGGESTION_KINDS = ["cause", "consequence", "safeguard", "recommendation"] as const;
