import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  StyleSheet,
  View,
  type BlurEvent,
  type FocusEvent,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from "react-native";
import { TextInput } from "react-native-paper";
import { MAX_FONT_SCALE, RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { INPUT_TEXT } from "../theme/typography";
import { useLayout } from "../theme/useLayout";
import { useTheme } from "../theme/useTheme";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import type { IconName } from "./icons";

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, "style" | "selectionColor" | "cursorColor"> & {
    ref?: Ref<NativeTextInput>;
    icon?: IconName;
    isMultiline?: boolean;
    isPassword?: boolean;
    isDisabled?: boolean;
  };

export function TextField({
  label,
  error,
  hint,
  isOptional,
  isLabelHidden,
  icon,
  placeholder,
  isMultiline,
  isPassword,
  isDisabled,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayout();
  const visibleIcon = isNarrow ? undefined : icon;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      isOptional={isOptional}
      isLabelHidden={isLabelHidden}
    >
      <View>
        <TextInput
          mode="outlined"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          error={Boolean(error)}
          multiline={isMultiline}
          editable={!isDisabled}
          // One line cannot hold an example in large text, and the label already names the field.
          placeholder={hasLargeText && !isMultiline ? undefined : placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          outlineColor={isDisabled ? colors.surfaceVariant : colors.outline}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={(event: FocusEvent) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event: BlurEvent) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{ backgroundColor: isFocused || error ? colors.surface : colors.surfaceVariant }}
          outlineStyle={styles.outline}
          contentStyle={[
            styles.content,
            isMultiline && styles.multiline,
            // Inline, because Paper sets its padding inline, which in a browser beats a class.
            visibleIcon && { paddingLeft: 46 },
            isPassword && { paddingRight: TOUCH_TARGET + 4 },
          ]}
        />
        {visibleIcon && (
          <View style={[styles.adornment, styles.icon]}>
            <Icon name={visibleIcon} />
          </View>
        )}
        {isPassword && (
          <View style={[styles.adornment, styles.button]}>
            <IconButton
              icon={isRevealed ? "EyeSlash" : "Eye"}
              label={t(isRevealed ? "forms.hidePassword" : "forms.showPassword")}
              variant="plain"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  content: { ...INPUT_TEXT, minWidth: 0 },
  multiline: {
    minHeight: 104,
    maxHeight: 240,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: INPUT_TEXT.fontSize * 1.375,
    // A native input grows with its text by itself.
    ...(Platform.OS === "web" && { fieldSizing: "content" }),
  },
  adornment: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  icon: { left: 16, pointerEvents: "none" },
  button: { right: 4 },
});
