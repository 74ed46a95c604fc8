import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Column } from "./Column";
import { IconContainer } from "./IconContainer";
import type { IconName } from "./icons";
import { Text } from "./Text";
import type { Tone } from "./tones";

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The actions, one under another. */
  children?: ReactNode;
  /** Omits the card, for use inside another one. */
  isPlain?: boolean;
};

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
  isPlain,
}: EmptyStateProps): ReactNode {
  const content = (
    <Column gap={16} align="center" style={styles.content}>
      <IconContainer icon={icon} tone={tone} size={64} />
      <Column gap={8} style={styles.stretched}>
        <Text variant="titleLarge" align="center" isHeading>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
      </Column>
      {Boolean(children) && (
        <Column gap={8} style={styles.stretched}>
          {children}
        </Column>
      )}
    </Column>
  );
  return isPlain ? content : <Card style={styles.card}>{content}</Card>;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center" },
  content: { alignSelf: "center", width: "100%", maxWidth: 380, paddingVertical: 12 },
  stretched: { alignSelf: "stretch" },
});
