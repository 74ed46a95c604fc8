import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { ScalePressable } from "../../components/ScalePressable";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { getToneColors } from "../../components/tones";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { RADIUS, TOUCH_TARGET } from "../../theme/metrics";
import { useTheme } from "../../theme/useTheme";
import { ClockWarning } from "./ClockWarning";
import { useBannerContent } from "./useBannerContent";

type OfflineBannerProps = { studyId?: string };

/** Says what has not synced, in one study or in all, and opens the sync screen. */
export function OfflineBanner({ studyId }: OfflineBannerProps): ReactNode {
  return (
    <>
      <SyncStatusButton studyId={studyId} />
      <ClockWarning />
    </>
  );
}

function SyncStatusButton({ studyId }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const counts = useOutboxCounts(studyId);
  const content = useBannerContent(studyId, counts);
  if (!content) return null;

  const { title, message, icon, tone, isSolid } = content;
  const { background, foreground } = getToneColors(tone, isSolid);
  return (
    <ScalePressable
      aria-live="polite"
      accessibilityHint={t("sync.banner.hint")}
      pressedScale={0.99}
      onPress={() => navigation.navigate("Sync")}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} isBold />
      <Row flex={1} isWrapping>
        <Text color={foreground} style={styles.message}>
          <Text weight="bold">{title}</Text> {message}
        </Text>
        {counts.unsyncedCount > 0 && (
          <Row isWrapping>
            {counts.waitingCount > 0 && (
              <StatusBadge
                label={t("sync.banner.waitingCount", { count: counts.waitingCount })}
                tone="info"
                icon="Clock"
                isSolid={!isSolid}
              />
            )}
            {counts.failedCount > 0 && (
              <StatusBadge
                label={t("sync.banner.failedCount", { count: counts.failedCount })}
                tone="error"
                icon="CloseCircle"
                isSolid={!isSolid}
              />
            )}
          </Row>
        )}
      </Row>
      <Icon name="ArrowRight2" size={16} color={foreground} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, fontSize: 14, lineHeight: 20 },
});
