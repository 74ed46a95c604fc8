import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "./Card";
import { Column } from "./Column";
import { copyText } from "./copyText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

export function CopyableValue({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();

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
          onPress={() => copyText(value)}
        />
      </Row>
    </Card>
  );
}
