import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useDependencies } from "../hooks/useDependencies";
import { formatDate } from "../i18n/formatDate";
import { INPUT_TEXT } from "../theme/typography";
import { useTheme } from "../theme/useTheme";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useInputFrameStyles } from "./inputFrameStyles";

export type DateFieldProps = FieldProps & {
  mode?: "date" | "time";
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  value: string | null;
  onChange: (value: string | null) => void;
  isDisabled?: boolean;
};

export function DateField({
  mode = "date",
  value,
  onChange,
  isDisabled = false,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { DateInput } = useDependencies();
  const frameStyles = useInputFrameStyles();
  const isClearable = fieldProps.isOptional && value !== null && !isDisabled;
  const displayText =
    mode === "time"
      ? (value ?? t("forms.chooseTime"))
      : value
        ? formatDate(value)
        : t("forms.chooseDate");

  return (
    <Field {...fieldProps}>
      <View
        style={[
          frameStyles.frame,
          Boolean(fieldProps.error) && frameStyles.invalid,
          isDisabled && frameStyles.readOnly,
          isClearable && styles.beforeButton,
        ]}
      >
        {/* A browser's date input has its own icon. */}
        {Platform.OS !== "web" && <Icon name={mode === "date" ? "Calendar" : "Clock"} />}
        <DateInput
          label={fieldProps.label}
          mode={mode}
          value={value}
          onChange={onChange}
          displayText={displayText}
          confirmLabel={t("common.done")}
          cancelLabel={t("common.cancel")}
          isDisabled={isDisabled}
          textStyle={{ ...INPUT_TEXT, color: value ? colors.onSurface : colors.onSurfaceVariant }}
          colors={colors}
        />
        {isClearable && (
          <IconButton
            icon="CloseCircle"
            label={t("common.clear")}
            variant="plain"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ beforeButton: { paddingRight: 2 } });
