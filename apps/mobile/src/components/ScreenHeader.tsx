import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLayout } from "../theme/useLayout";
import { Column } from "./Column";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { BackOverrideContext } from "./screenContexts";
import { Text } from "./Text";

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Keeps the title at full size in a compact window. */
  isProminent?: boolean;
  leading?: ReactNode;
  badge?: ReactNode;
  actions?: ReactNode;
};

/** The header does not scroll, so unbounded text would leave no room for the content. */
const MAX_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_LARGE_TITLE = 350;
const MAX_HEADLINE_LENGTH = 40;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  isProminent,
  leading,
  badge,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, width } = useLayout();
  const compactVariant = width < MIN_WIDTH_FOR_LARGE_TITLE ? "titleMedium" : "titleLarge";
  const wideVariant = title.length > MAX_HEADLINE_LENGTH ? "titleLarge" : "headline";
  const backOverrideRef = use(BackOverrideContext);

  return (
    <Row gap={isCompact ? 8 : 12}>
      {onBack && (
        <IconButton
          icon="ArrowLeft2"
          label={t("common.back")}
          onPress={() => (backOverrideRef?.current ?? onBack)()}
        />
      )}
      {leading}
      <Column gap={0} flex={1}>
        <Row gap={12}>
          <Text
            variant={isCompact && !isProminent ? compactVariant : wideVariant}
            isHeading
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {badge}
        </Row>
        {Boolean(subtitle) && (
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}
