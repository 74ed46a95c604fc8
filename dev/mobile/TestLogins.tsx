import { TEST_LOGINS, TEST_PASSWORD } from "@hazroom/dev-server/testLogins";
import { Avatar } from "@hazroom/mobile/src/components/Avatar";
import { Column } from "@hazroom/mobile/src/components/Column";
import { Row } from "@hazroom/mobile/src/components/Row";
import { ScalePressable } from "@hazroom/mobile/src/components/ScalePressable";
import { SectionLabel } from "@hazroom/mobile/src/components/SectionLabel";
import { Text } from "@hazroom/mobile/src/components/Text";
import { showErrorToast } from "@hazroom/mobile/src/components/toast";
import type { SignInAccessoryProps } from "@hazroom/mobile/src/domain/SignInAccessory";
import { createStyles } from "@hazroom/mobile/src/theme/createStyles";
import { RADIUS } from "@hazroom/mobile/src/theme/metrics";
import type { ReactElement } from "react";

export function TestLogins({ signIn }: SignInAccessoryProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={4}>
      <SectionLabel label="Test logins" />
      <Row isWrapping align="stretch">
        {TEST_LOGINS.map(({ email, displayName, description }) => (
          <ScalePressable
            key={email}
            aria-label={`${displayName}, ${description}`}
            style={styles.login}
            onPress={() => void signIn({ email, password: TEST_PASSWORD }).catch(showErrorToast)}
          >
            <Avatar name={displayName} size={32} />
            <Column gap={2} flex={1}>
              <Text variant="label" weight="bold" color="onSurface">
                {displayName}
              </Text>
              <Text variant="caption">{description}</Text>
            </Column>
          </ScalePressable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  login: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
