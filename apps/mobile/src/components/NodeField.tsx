import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PickerFieldProps } from "./PickerField";
import { SelectField } from "./SelectField";

export type NodeFieldProps = Partial<PickerFieldProps> & {
  nodes: readonly string[];
  value: string | null;
  onChange: (node: string | null) => void;
};

/** Chooses one of the study's nodes, or takes another by name. */
export function NodeField({
  nodes,
  value,
  onChange,
  label,
  ...fieldProps
}: NodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = useMemo(
    () =>
      Array.from(new Set(value ? [...nodes, value] : nodes), (node) => ({
        value: node,
        label: node,
      })),
    [nodes, value],
  );

  return (
    <SelectField
      icon="Hierarchy"
      isOptional
      {...fieldProps}
      label={label ?? t("common.node")}
      clearLabel={t("common.noNode")}
      options={options}
      value={value}
      onChange={onChange}
      onCreate={onChange}
    />
  );
}
