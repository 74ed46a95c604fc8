import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "../../components/Row";
import { StatusBadge } from "../../components/StatusBadge";
import { TextColumn } from "../../components/TextColumn";
import { AttendeeLabel, type AttendeeLabelProps } from "./AttendeeLabel";

export const ReadOnlyAttendeeRow = memo(function ReadOnlyAttendeeRow(
  labelProps: AttendeeLabelProps,
): ReactNode {
  const { t } = useTranslation();
  const { displayName, present, role } = labelProps.row;
  return (
    <Row role="group" aria-label={displayName} isWrapping style={styles.row}>
      <TextColumn gap={0}>
        <Row>
          <AttendeeLabel {...labelProps} />
        </Row>
      </TextColumn>
      {present && role !== null && (
        <StatusBadge
          label={t(`sessions.roles.${role}`)}
          tone={role === "observer" ? "neutral" : "strong"}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingTop: 4, paddingBottom: 8 } });
