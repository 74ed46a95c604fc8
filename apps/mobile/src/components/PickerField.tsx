import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Decoration } from "./Decoration";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { useInputFrameStyles } from "./inputFrameStyles";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

export type PickerFieldProps = FieldProps & {
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
};

/** A field that shows the current choice and opens a picker. */
export function PickerField({
  valueText,
  onPress,
  placeholder,
  icon,
  isDisabled,
  ...fieldProps
}: PickerFieldProps & { valueText: string | undefined; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const frameStyles = useInputFrameStyles();
  const text = valueText ?? placeholder ?? t("forms.choose");

  return (
    <Field {...fieldProps}>
      <ScalePressable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={isDisabled}
        pressedScale={0.99}
        onPress={onPress}
        style={[
          frameStyles.frame,
          Boolean(fieldProps.error) && frameStyles.invalid,
          isDisabled && frameStyles.readOnly,
        ]}
      >
        {icon && (
          <Decoration>
            <Icon name={icon} />
          </Decoration>
        )}
        <Text
          color={valueText === undefined ? "onSurfaceVariant" : "onSurface"}
          style={styles.value}
        >
          {text}
        </Text>
        {!isDisabled && <Icon name="ArrowDown2" size={16} />}
      </ScalePressable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, marginVertical: 6, fontSize: 16 } });
