import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";

/** Tells the author, at the record itself, that the server refused a change to it. */
export function RejectedChangeNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="error"
      title={t("records.rejectedTitle")}
      message={t("records.rejectedMessage")}
      action={{ label: t("records.review"), onPress: () => navigation.navigate("Sync") }}
    />
  );
}
