import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text";

/** The node and deviation, without which a proposal cannot be judged. */
export const Scenario = memo(function Scenario({
  suggestion,
}: {
  suggestion: Suggestion;
}): ReactNode {
  const { t } = useTranslation();
  const parts = [
    { label: t("common.node"), value: suggestion.node },
    { label: t("suggestions.card.deviation"), value: suggestion.deviation },
  ];
  return (
    <View style={styles.row}>
      {parts.map(({ label, value }) => (
        <Text key={label} color="onSurfaceVariant" style={styles.text}>
          {`${label}: `}
          <Text weight="semibold" color={value === null ? "onSurfaceVariant" : "onSurface"}>
            {value ?? t("suggestions.card.notStated")}
          </Text>
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 18 },
  text: { fontSize: 14, lineHeight: 20 },
});
