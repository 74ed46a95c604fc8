import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "./Card";
import { Column } from "./Column";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";
import { showErrorToast, showToast } from "./toast";

export function CopyableValue({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();

  async function copyValue(): Promise<void> {
    if (await setStringAsync(value)) showToast({ title: t("common.copied"), icon: "Copy" });
  }

  return (
    <Card variant="inset" padding={12}>
      <Row>
        <Column flex={1} gap={2}>
          <Text variant="label">{label}</Text>
          <Text weight="semibold" selectable>
            {value}
          </Text>
        </Column>
        <IconButton
          icon="Copy"
          label={t("settings.copyLabel", { label })}
          onPress={() => void copyValue().catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}
