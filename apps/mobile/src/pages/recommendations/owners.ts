import type { Member } from "@hazroom/domain/mutations/studyLookup";
import { normalizeName } from "@hazroom/domain/register";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Option } from "../../components/Option";
import { i18n } from "../../i18n/i18n";

export type Owner = Pick<Recommendation, "ownerId" | "ownerName">;

export const NO_OWNER: Owner = { ownerId: null, ownerName: null };

/** A member's id, or an outside party's name. `NO_OWNER` has a key too, for the owner filter. */
export function getOwnerKey({ ownerId, ownerName }: Owner): string {
  return ownerId ?? `name:${normalizeName(ownerName ?? "")}`;
}

/** `activeMembers`, then the outside parties and the former members among `owners`. */
export function listOwnerOptions(
  activeMembers: readonly Member[],
  owners: readonly Owner[],
): (Option<string> & { owner: Owner })[] {
  const memberOwners = activeMembers.map(({ userId, displayName }) => ({
    ownerId: userId,
    ownerName: displayName,
  }));
  const ownersByGroup = {
    members: memberOwners,
    outside: owners.filter(({ ownerId }) => ownerId === null),
    former: owners.filter(({ ownerId }) => ownerId !== null),
  };

  const seenKeys = new Set<string>();
  return (["members", "outside", "former"] as const).flatMap((group) =>
    ownersByGroup[group]
      .flatMap(({ ownerId, ownerName }) => {
        const owner = { ownerId, ownerName };
        const value = getOwnerKey(owner);
        if (ownerName === null || seenKeys.has(value)) return [];
        seenKeys.add(value);
        return { value, label: ownerName, group: i18n.t(`recommendations.owner.${group}`), owner };
      })
      .sort((first, second) => first.label.localeCompare(second.label)),
  );
}
