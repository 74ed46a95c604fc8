import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column } from "../../components/Column";
import { Logo } from "../../components/Logo";
import { Row } from "../../components/Row";
import { ScreenFrame } from "../../components/ScreenFrame";
import { ScrollArea } from "../../components/ScrollArea";
import { Text } from "../../components/Text";
import { useBottomInset } from "../../components/useBottomInset";
import { useLayout } from "../../theme/useLayout";
import { BrandPanel } from "./BrandPanel";

export type AuthFrameProps = { title: string; subtitle: string; children: ReactNode };

/** The frame of every screen that precedes a workspace, with the brand panel where it fits. */
export function AuthFrame({ title, subtitle, children }: AuthFrameProps): ReactElement {
  const { t } = useTranslation();
  const { isExpanded, isCompact, gutter } = useLayout();
  const paddingBottom = useBottomInset();

  return (
    <ScreenFrame>
      <Row flex={1} align="stretch" gap={gutter}>
        {isExpanded && (
          <View style={[styles.brand, { paddingBottom }]}>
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
            {children}
          </ScrollArea>
        </Column>
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1.1, paddingTop: 8 },
  heading: { paddingTop: 8 },
  logo: { marginBottom: 16 },
});
