import { use, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RevealViewContext } from "./DialogScrollView";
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
  const revealView = use(RevealViewContext);
  const fieldRef = useRef<View>(null);
  const isInvalid = Boolean(error);

  useEffect(() => {
    if (isInvalid) revealView?.(fieldRef.current);
  }, [isInvalid, revealView]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <Row justify="space-between" isWrapping style={styles.labelRow}>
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
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, labelRow: { rowGap: 0 } });
