import type { Membership } from "@hazroom/domain/schemas/workspace";
import { i18n } from "../../i18n/i18n";

/** For example "Admin, engineer". */
export function formatRights(rights: Pick<Membership, "role" | "isEngineer">): string {
  const role = i18n.t(`members.roles.${rights.role}`);
  return rights.isEngineer ? i18n.t("members.engineerRights", { role }) : role;
}
