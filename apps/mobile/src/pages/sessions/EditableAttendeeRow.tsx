import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ScalePressable } from "../../components/ScalePressable";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Switch } from "../../components/Switch";
import { TOUCH_TARGET } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { AttendeeLabel, type AttendeeLabelProps } from "./AttendeeLabel";
import type { Mark, RegisterRow } from "./registerRows";
import { listRoleOptions } from "./roleOptions";

type EditableAttendeeRowProps = AttendeeLabelProps & {
  onMark: (row: RegisterRow, mark: Mark) => void;
  onEdit: (rowId: string) => void;
};

/** Widths at a font scale of 1. The parts wrap onto further lines where they do not fit. */
const WIDTHS = { name: 112, longName: 220, presence: 122, role: 296 };
/** A name that would break inside a word, or fill three lines, at the narrower width. */
const LONG_NAME = /\S{11}|.{22}/;

export const EditableAttendeeRow = memo(function EditableAttendeeRow({
  onMark,
  onEdit,
  ...labelProps
}: EditableAttendeeRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const { row } = labelProps;
  const name = row.displayName;
  const nameWidth = LONG_NAME.test(name) ? WIDTHS.longName : WIDTHS.name;

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <ScalePressable
        accessibilityHint={t("sessions.register.editHint")}
        pressedScale={0.99}
        onPress={() => onEdit(row.id)}
        style={[styles.attendee, { flexBasis: nameWidth * fontScale }]}
      >
        <AttendeeLabel {...labelProps} isEditable />
      </ScalePressable>
      <View style={{ minWidth: WIDTHS.presence }}>
        <Switch
          label={t(row.present ? "sessions.register.present" : "sessions.register.absent")}
          accessibilityLabel={t("sessions.register.presenceOf", { name })}
          value={row.present}
          onChange={(present) => onMark(row, { present, role: present ? "observer" : null })}
        />
      </View>
      <View style={[styles.role, { flexBasis: WIDTHS.role * fontScale }]}>
        <SegmentedControl
          label={t("sessions.register.roleOf", { name })}
          variant="inset"
          options={listRoleOptions()}
          value={row.present ? row.role : null}
          onChange={(role) => onMark(row, { present: true, role })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 4,
    paddingTop: 4,
    paddingBottom: 8,
  },
  // Takes nearly all spare width, so that the controls of every row line up.
  attendee: { flexGrow: 999, flexShrink: 1, flexDirection: "row", minHeight: TOUCH_TARGET },
  role: { flexGrow: 1, flexShrink: 1 },
});
