import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View, type StyleProp, type ViewStyle } from "react-native";
import { createStyles } from "../theme/createStyles";
import { MAX_FONT_SCALE, RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { INPUT_TEXT } from "../theme/typography";
import { useLayout } from "../theme/useLayout";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useSurfaceStyles } from "./surfaceStyles";

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Defaults to `label`. */
  placeholder?: string;
  variant?: "surface" | "inset";
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const SearchField = memo(function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
  variant = "surface",
  autoFocus,
  style,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const styles = useStyles();
  const surfaceStyles = useSurfaceStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, surfaceStyles[variant], isFocused && styles.focused, style]}>
      <Icon name="SearchNormal1" size={18} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? t("common.search") : placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="CloseCircle"
          label={t("common.clearSearch")}
          variant="plain"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: RADIUS.control,
  },
  focused: { borderColor: colors.primary },
  input: {
    ...INPUT_TEXT,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    color: colors.onSurface,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
    ...(Platform.OS === "web" && { textOverflow: "ellipsis" }),
  },
}));
