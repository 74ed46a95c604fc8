import type { ReactNode } from "react";
import { Text } from "../../components/Text";

/** A list row's text, after the record's number if it has one. */
export function RecordTitle({ label, text }: { label: string | null; text: string }): ReactNode {
  return (
    <Text weight="semibold" numberOfLines={3}>
      {label !== null && <Text color="onSurfaceVariant">{`${label} `}</Text>}
      <Text>{text}</Text>
    </Text>
  );
}
