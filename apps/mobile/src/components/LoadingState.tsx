import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column } from "./Column";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

const SLOW_THRESHOLD_MS = 4_000;

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column role="status" aria-busy align="center" justify="center" style={styles.container}>
      <Spinner size="large" />
      <Text color="onSurfaceVariant" align="center">
        {label ?? t("common.loading")}
      </Text>
      {isSlow && (
        <Text variant="label" align="center">
          {t("common.loadingSlow")}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: 24 } });
