import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Column } from "../../components/Column";
import { Logo } from "../../components/Logo";
import { Row } from "../../components/Row";
import { ScreenFrame } from "../../components/ScreenFrame";
import { ScrollArea } from "../../components/ScrollArea";
import { Text } from "../../components/Text";
import { useLayout } from "../../theme/useLayout";
import { BrandPanel } from "./BrandPanel";

type AuthLayoutProps = { title: string; subtitle: string; children: ReactNode; footer?: ReactNode };

/** One step of signing in: a card under a heading, beside the brand panel where there is room. */
export function AuthLayout({ title, subtitle, children, footer }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isExpanded, isCompact, gutter } = useLayout();

  return (
    <ScreenFrame>
      <Row flex={1} align="stretch" gap={gutter}>
        {isExpanded && (
          <View style={styles.brand}>
            <BrandPanel />
          </View>
        )}
        <Column flex={1}>
          <ScrollArea isCentered maxWidth={420} gap={20}>
            <Column gap={8} style={styles.heading}>
              {!isExpanded && (
                <Row gap={12} style={styles.logo}>
                  <Logo size={44} />
                  <Text variant="titleLarge">{t("auth.brand.name")}</Text>
                </Row>
              )}
              <Text variant={isCompact ? "headline" : "display"} isHeading>
                {title}
              </Text>
              <Text color="onSurfaceVariant">{subtitle}</Text>
            </Column>
            <Card gap={16}>{children}</Card>
            {footer}
          </ScrollArea>
        </Column>
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1.1, paddingVertical: 24 },
  heading: { paddingTop: 24 },
  logo: { marginBottom: 16 },
});
