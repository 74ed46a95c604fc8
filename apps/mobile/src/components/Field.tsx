import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  isLabelHidden?: boolean;
};

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  isOptional,
  isLabelHidden,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Row justify="space-between">
          <Text variant="label" weight="semibold">
            {label}
          </Text>
          {isOptional && <Text variant="caption">{t("common.optional")}</Text>}
        </Row>
      )}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap={6}>
          <Icon name="InfoCircle" size={16} color="error" isBold />
          <Text variant="label" weight="semibold" color="error">
            {error}
          </Text>
        </Row>
      ) : (
        hint !== undefined && <Text variant="label">{hint}</Text>
      )}
    </Column>
  );
}
