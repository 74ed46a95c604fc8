import type { AttendanceRole } from "@hazroom/domain/schemas/session";
import type { SegmentedControlProps } from "../../components/SegmentedControl";
import { i18n } from "../../i18n/i18n";
import { ATTENDANCE_ROLES } from "./registerRows";

/** Most people observe, so only the chair and the scribes stand out in a register. */
export function listRoleOptions(): SegmentedControlProps<AttendanceRole>["options"] {
  return ATTENDANCE_ROLES.map((role) => ({
    value: role,
    label: i18n.t(`sessions.roles.${role}`),
    isSubtle: role === "observer",
  }));
}
