import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column } from "../../components/Column";
import { HeroCard } from "../../components/HeroCard";
import { Logo } from "../../components/Logo";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { GuideWordDiagram } from "./GuideWordDiagram";

export function BrandPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard style={styles.panel}>
      <Row gap={12} style={styles.inset}>
        <Logo size={52} />
        <Text variant="headline" color="onNavigation">
          {t("auth.brand.name")}
        </Text>
      </Row>
      <View aria-hidden style={styles.diagram}>
        <GuideWordDiagram />
      </View>
      <Column style={styles.inset}>
        <Text variant="display" color="onNavigation">
          {t("auth.brand.headline")}
        </Text>
        <Text color="onNavigationVariant" style={styles.summary}>
          {t("auth.brand.summary")}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 32, paddingVertical: 48, paddingHorizontal: 0 },
  inset: { paddingHorizontal: 48 },
  diagram: { flex: 1 },
  summary: { maxWidth: 440, fontSize: 16, lineHeight: 24 },
});
