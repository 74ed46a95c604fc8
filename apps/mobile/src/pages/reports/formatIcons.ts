import type { ExportFormat } from "@hazroom/domain/schemas/export";
import type { IconName } from "../../components/icons";

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: "DocumentText",
  xlsx: "Chart",
  bundle: "ShieldTick",
};
