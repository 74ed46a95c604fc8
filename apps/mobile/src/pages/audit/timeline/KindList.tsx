import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ScalePressable } from "../../../components/ScalePressable";
import { Text } from "../../../components/Text";
import { createStyles } from "../../../theme/createStyles";
import { RADIUS, TOUCH_TARGET } from "../../../theme/metrics";
import type { FilterControlProps } from "./TrailToolbar";

export function KindList({
  kinds,
  summary,
  filter,
  onFilterChange,
}: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const countEvents = (actions: readonly string[] | undefined): number | undefined =>
    summary?.actions
      .filter(({ action }) => actions?.includes(action) ?? true)
      .reduce((total, { eventCount }) => total + eventCount, 0);

  return (
    <Card role="radiogroup" aria-label={t("audit.timeline.kind")} padding={8} gap={2}>
      {[null, ...kinds].map((kind) => {
        const isSelected = kind === filter.kind;
        const color = isSelected ? "onSecondary" : "onSurface";
        return (
          <ScalePressable
            key={kind?.name ?? "all"}
            role="radio"
            aria-checked={isSelected}
            pressedScale={0.99}
            onPress={() => onFilterChange({ ...filter, kind })}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <Icon name={kind?.icon ?? "Category"} color={color} isBold={isSelected} />
            <Text weight="semibold" color={color} style={styles.label}>
              {t(`audit.kinds.${kind?.name ?? "all"}`)}
            </Text>
            <Text color={isSelected ? color : "onSurfaceVariant"}>
              {countEvents(kind?.actions)?.toLocaleString("en")}
            </Text>
          </ScalePressable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
  },
  selectedRow: { backgroundColor: colors.secondary },
  label: { flex: 1 },
}));
