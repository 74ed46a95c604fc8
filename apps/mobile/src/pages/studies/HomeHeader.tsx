import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, getInitials } from "../../components/Avatar";
import { Decoration } from "../../components/Decoration";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Logo } from "../../components/Logo";
import { ScalePressable } from "../../components/ScalePressable";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useSurfaceStyles } from "../../components/surfaceStyles";
import { Text } from "../../components/Text";
import type { HomeTabParamList } from "../../domain/navigation";
import { useClockValue } from "../../hooks/useClockValue";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatGreeting } from "../../i18n/formatDate";
import { RADIUS, TOUCH_TARGET } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";

export function HomeHeader({ tabName }: { tabName: keyof HomeTabParamList }): ReactNode {
  const { t } = useTranslation();
  const timeOfDayGreeting = useClockValue(formatGreeting);
  const navigation = useNavigation();
  const surfaceStyles = useSurfaceStyles();
  const { isCompact } = useLayout();
  const { displayName } = useCurrentUser();
  const { workspace } = useWorkspace();

  const greeting = t("studies.greeting", {
    greeting: timeOfDayGreeting,
    name: displayName.split(" ")[0] ?? displayName,
  });
  const wideSubtitle = tabName === "Studies" ? greeting : t("studies.settingsSubtitle");
  const switchLabel = t("studies.switchWorkspace", { name: workspace.name });
  const openWorkspaces = (): void => navigation.navigate("Workspaces");

  return (
    <ScreenHeader
      title={t(`studies.tabs.${tabName}`)}
      subtitle={isCompact ? workspace.name : wideSubtitle}
      isProminent
      leading={
        <Decoration>
          <Logo />
        </Decoration>
      }
      actions={
        <>
          {isCompact ? (
            <IconButton icon="Buildings" label={switchLabel} onPress={openWorkspaces} />
          ) : (
            <ScalePressable
              aria-label={switchLabel}
              onPress={openWorkspaces}
              style={[surfaceStyles.surface, styles.switcher]}
            >
              <Icon name="Buildings" />
              <Text weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {workspace.name}
              </Text>
              <Icon name="ArrowDown2" size={16} />
            </ScalePressable>
          )}
          <ScalePressable
            aria-label={t("studies.profile", { initials: getInitials(displayName) })}
            onPress={() => navigation.navigate("Account")}
            style={styles.avatar}
          >
            <Avatar name={displayName} tone="strong" size={TOUCH_TARGET} />
          </ScalePressable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_TARGET,
    maxWidth: "42%",
    paddingHorizontal: 16,
    borderRadius: RADIUS.full,
  },
  avatar: { borderRadius: RADIUS.full },
});
