import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "../Button";

export function FormSubmitButton(
  buttonProps: Omit<ButtonProps, "onPress" | "isLoading">,
): ReactNode {
  const { isSubmitting, submitForm } = useFormikContext();
  return (
    <Button
      size="large"
      {...buttonProps}
      isLoading={isSubmitting}
      onPress={() => void submitForm()}
    />
  );
}
