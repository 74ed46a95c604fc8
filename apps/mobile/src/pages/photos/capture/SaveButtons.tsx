import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components/Button";
import type { SaveMode } from "./useDraftActions";

type SaveButtonsProps = {
  draftCount: number;
  isFromCamera: boolean;
  isDisabled: boolean;
  onChooseMode: (mode: SaveMode) => void;
};

export function SaveButtons({
  draftCount,
  isFromCamera,
  isDisabled,
  onChooseMode,
}: SaveButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();

  function renderButton(mode: SaveMode, buttonProps: Omit<ButtonProps, "onPress">): ReactNode {
    return (
      <Button
        {...buttonProps}
        size="large"
        isDisabled={isDisabled}
        onPress={() => {
          onChooseMode(mode);
          void submitForm();
        }}
      />
    );
  }

  if (draftCount > 1) {
    const saveAllLabel = t("photos.capture.saveAll", { count: draftCount });
    return (
      <>
        {renderButton("all", { label: saveAllLabel, variant: "outlined" })}
        {renderButton("single", { label: t("photos.capture.saveAndNext"), icon: "TickCircle" })}
      </>
    );
  }
  const takeAnotherLabel = t("photos.capture.saveAndTakeAnother");
  return (
    <>
      {isFromCamera &&
        renderButton("takeAnother", {
          label: takeAnotherLabel,
          icon: "Camera",
          variant: "outlined",
        })}
      {renderButton("single", { label: t("photos.capture.save"), icon: "TickCircle" })}
    </>
  );
}
