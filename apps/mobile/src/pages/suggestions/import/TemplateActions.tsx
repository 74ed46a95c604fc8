import {
  IMPORT_TEMPLATE_HEADER,
  IMPORT_TEMPLATE_PATH,
} from "@hazroom/domain/suggestions/importTemplate";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { showErrorToast } from "../../../components/toast";
import { useApiClient } from "../../../hooks/useApiClient";
import { copyText } from "../../../components/copyText";

/** Offers the import template, and a prompt that makes a model answer in it. */
export function TemplateActions({ nodes }: { nodes: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { baseUrl } = useApiClient();

  function copyPrompt(): void {
    const paragraphs: string[] = [
      t("suggestions.import.prompt", { header: IMPORT_TEMPLATE_HEADER }),
    ];
    if (nodes.length > 0)
      paragraphs.push(t("suggestions.import.promptNodes", { nodes: nodes.join("\n") }));
    copyText(paragraphs.join("\n\n"));
  }

  return (
    <Row isWrapping>
      <Button
        label={t("suggestions.import.template")}
        icon="DocumentDownload"
        variant="tonal"
        onPress={() => void openURL(baseUrl + IMPORT_TEMPLATE_PATH).catch(showErrorToast)}
        style={styles.button}
      />
      <Button
        label={t("suggestions.import.copyPrompt")}
        icon="Copy"
        variant="tonal"
        onPress={copyPrompt}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
