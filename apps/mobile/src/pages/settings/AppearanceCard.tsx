import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { RadioGroup } from "../../components/RadioGroup";
import { useAppDispatch, useAppSelector } from "../../redux/hooks";
import { setAppearance } from "../../redux/uiSlice";

const APPEARANCES = [
  { value: "light", icon: "Sun1" },
  { value: "dark", icon: "Moon" },
  { value: "system", icon: "Mobile" },
] as const;

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.ui.appearance);

  return (
    <Card title={t("settings.appearance.title")}>
      <RadioGroup
        label={t("settings.appearance.title")}
        isLabelHidden
        options={APPEARANCES.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`settings.appearance.${value}`),
          description: t(`settings.appearance.${value}Hint`),
        }))}
        value={appearance}
        onChange={(value) => dispatch(setAppearance(value))}
      />
    </Card>
  );
}
