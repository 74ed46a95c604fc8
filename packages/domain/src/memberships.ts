import type { MembershipRecord } from "./schemas/workspace";

/**
 * Whether a workspace would have active members and no active admin once `changedMembership`
 * replaces its current version in `memberships`.
 */
export function leavesNoAdmin(
  memberships: readonly MembershipRecord[],
  changedMembership: MembershipRecord,
): boolean {
  const activeMemberships = memberships
    .map((membership) => (membership.id === changedMembership.id ? changedMembership : membership))
    .filter((membership) => membership.active);
  return activeMemberships.length > 0 && activeMemberships.every(({ role }) => role !== "admin");
}
