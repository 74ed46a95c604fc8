import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { SuggestionKind } from "@hazroom/domain/schemas/suggestion";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../../components/Column";
import { Decoration } from "../../../components/Decoration";
import { FormSheet } from "../../../components/form/FormSheet";
import { IconContainer } from "../../../components/IconContainer";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { ICON_BY_KIND } from "../KindBadge";
import { formatRecommendationLabel } from "../suggestionText";
import { DeciderCard } from "./DeciderCard";
import type { Decider } from "./useDecider";

type AcceptDialogProps = {
  kind: SuggestionKind;
  /** The recommendation that the suggestion's chain already has. */
  recommendation: Recommendation | null;
  decider: Decider;
  /** The suggestion's summary. */
  children: ReactNode;
  onConfirm: () => Promise<void>;
  onClose: () => void;
};

/** The confirmation may open under the finger, and must not take a double tap's second half. */
const DOUBLE_TAP_INTERVAL_MS = 350;

export function AcceptDialog({
  kind,
  recommendation,
  decider,
  children,
  onConfirm,
  onClose,
}: AcceptDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const name = decider.membership.displayName;
  const label = recommendation ? formatRecommendationLabel(recommendation) : "";
  const firstAcceptanceEffect = kind === "recommendation" ? "recommendation" : "item";
  const effects = [
    { key: recommendation ? "link" : firstAcceptanceEffect, icon: ICON_BY_KIND[kind] },
    { key: "final", icon: "Lock" },
  ] as const;

  return (
    <FormSheet
      title={t("suggestions.decision.acceptTitle", { name })}
      subtitle={t("suggestions.decision.acceptMessage")}
      submitLabel={t("suggestions.decision.acceptAs", { name })}
      submitIcon="TickCircle"
      isSubmitDisabled={!isEnabled}
      draftKey={null}
      initialValues={{}}
      onSubmit={onConfirm}
      onClose={onClose}
    >
      {children}
      <Column>
        {effects.map(({ key, icon }) => (
          <Row key={key} gap={12}>
            <Decoration>
              <IconContainer icon={icon} />
            </Decoration>
            <Column gap={0} flex={1}>
              <Text variant="titleMedium">
                {t(`suggestions.decision.effects.${key}.title`, { label })}
              </Text>
              <Text variant="label">{t(`suggestions.decision.effects.${key}.message`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <DeciderCard decider={decider} />
    </FormSheet>
  );
}
