import type { StudySummary } from "@hazroom/domain/schemas/study";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column } from "../../components/Column";
import { Decoration } from "../../components/Decoration";
import { HeroCard } from "../../components/HeroCard";
import { Icon } from "../../components/Icon";
import { ScalePressable } from "../../components/ScalePressable";
import { Text } from "../../components/Text";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useToday } from "../../hooks/useToday";
import { formatDateTimeInSentence } from "../../i18n/formatDate";
import { createStyles } from "../../theme/createStyles";
import { LARGE_TOUCH_TARGET, RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";

export function OpenSessionCard({ study }: { study: StudySummary }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const styles = useStyles();
  const { isCompact, isExpanded, hasLargeText } = useLayout();
  const openRecord = useOpenRecord();
  const { openSession: session, pendingSuggestionCount } = study;
  if (!session) return null;

  const isBrief = isCompact || hasLargeText;
  const status = t("studies.openSession.title", { number: session.number });
  const facts = [
    t("studies.openSession.started", { time: formatDateTimeInSentence(session.startedAt, today) }),
    t("studies.openSession.present", { count: session.presentCount }),
  ];
  const reviewNote =
    pendingSuggestionCount > 0
      ? [t("studies.openSession.suggestions", { count: pendingSuggestionCount })]
      : [];

  return (
    <ScalePressable
      pressedScale={0.99}
      onPress={() => openRecord(study.id, "Sessions", session.id)}
      style={[styles.pressable, isExpanded && styles.fill]}
    >
      <HeroCard style={[styles.card, isBrief && styles.briefCard]}>
        <Decoration>
          <View style={[styles.icon, isBrief && styles.briefIcon]}>
            <Icon name="Profile2User" size={isBrief ? 20 : 28} color="onNavigation" isBold />
          </View>
        </Decoration>
        {isBrief ? (
          <Column gap={0} flex={1}>
            <Text variant="titleMedium" color="onNavigation">
              {status}
            </Text>
            <Text variant="label" color="onNavigation" numberOfLines={2}>
              {study.title}
            </Text>
          </Column>
        ) : (
          <Column gap={0} flex={1}>
            <Text variant="label" color="onNavigation">
              {[status, ...reviewNote].join(" · ")}
            </Text>
            <Text variant="titleLarge" color="onNavigation" numberOfLines={2}>
              {study.title}
            </Text>
            <Text variant="label" color="onNavigation">
              {facts.join(" · ")}
            </Text>
          </Column>
        )}
        <View style={[styles.action, isBrief && styles.briefAction]}>
          {!isBrief && (
            <Text variant="titleMedium" color="navigation">
              {t("studies.openSession.action")}
            </Text>
          )}
          <Icon name="ArrowRight" color="navigation" />
        </View>
      </HeroCard>
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pressable: { borderRadius: RADIUS.card },
  fill: { flex: 1 },
  card: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 16 },
  briefCard: { gap: 12, padding: 14 },
  icon: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    backgroundColor: colors.navigationIndicator,
  },
  briefIcon: { width: 40, height: 40, borderRadius: RADIUS.icon },
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    height: LARGE_TOUCH_TARGET,
    paddingHorizontal: 20,
    borderRadius: RADIUS.control,
    backgroundColor: colors.onNavigation,
  },
  briefAction: { width: 44, height: 44, paddingHorizontal: 0, borderRadius: RADIUS.full },
}));
