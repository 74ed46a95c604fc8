import { memo, type ReactNode } from "react";
import { Row } from "./Row";
import { Text } from "./Text";

export const SectionLabel = memo(function SectionLabel({
  label,
  trailing,
}: {
  label: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant="label" weight="semibold" isHeading>
        {label}
      </Text>
      {typeof trailing === "string" ? (
        <Text variant="label" weight="semibold" align="right">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
});
