import { useFormikContext, type FormikValues } from "formik";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDraftStore } from "../../hooks/useDraftStore";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../Button";
import type { ButtonVariant } from "../buttonColors";
import { ConfirmDialog } from "../ConfirmDialog";
import { DialogContent } from "../Dialog";
import type { IconName } from "../icons";
import { Overlay } from "../Overlay";
import { Form, type FormProps } from "./Form";
import { FormErrorNotice } from "./FormErrorNotice";
import { FormSubmitButton } from "./FormSubmitButton";

type SheetProps = {
  title: string;
  subtitle?: string;
  submitLabel: string;
  submitIcon?: IconName;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  cancelLabel?: string;
  isWide?: boolean;
  draftKey: string | null;
  onClose: () => void;
};

/** A form in a dialog. Dismissing it keeps the draft; Cancel asks before discarding it. */
export function FormSheet<Values extends FormikValues>({
  unstoredFields,
  initialValues,
  validationSchema,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: FormProps<Values> & SheetProps): ReactNode {
  const isSubmittingRef = useRef(false);

  async function submitAndClose(values: Values, baseValues: Values): Promise<void> {
    isSubmittingRef.current = true;
    try {
      await onSubmit(values, baseValues);
      onClose();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  /** The sheet stays open during a submission, so that a failure is seen. */
  function requestClose(): void {
    if (!isSubmittingRef.current) onClose();
  }

  const renderSheet = (fields: ReactNode): ReactNode => (
    <FormSheetContent {...sheetProps} onClose={requestClose}>
      {fields}
    </FormSheetContent>
  );

  return (
    <Overlay label={sheetProps.title} onClose={requestClose}>
      <Form
        draftKey={sheetProps.draftKey}
        unstoredFields={unstoredFields}
        initialValues={initialValues}
        validationSchema={validationSchema}
        onSubmit={submitAndClose}
      >
        {typeof children === "function"
          ? (formik) => renderSheet(children(formik))
          : renderSheet(children)}
      </Form>
    </Overlay>
  );
}

function FormSheetContent({
  submitLabel,
  submitIcon,
  submitVariant,
  isSubmitDisabled,
  cancelLabel,
  draftKey,
  ...dialogProps
}: SheetProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { getDraft, removeDraft } = useDraftStore();
  const { dirty, isSubmitting } = useFormikContext();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function cancelForm(): void {
    const hasChanges = dirty || (draftKey !== null && getDraft(draftKey) !== undefined);
    if (hasChanges) setIsConfirmingDiscard(true);
    else dialogProps.onClose();
  }

  async function discardChanges(): Promise<void> {
    if (draftKey !== null) await removeDraft(draftKey);
    dialogProps.onClose();
  }

  const cancelProps = {
    label: cancelLabel ?? t("common.cancel"),
    isDisabled: isSubmitting,
    onPress: cancelForm,
  };

  return (
    <>
      <DialogContent
        {...dialogProps}
        headerAction={isCompact && <Button {...cancelProps} variant="text" />}
        notice={<FormErrorNotice />}
        actions={
          <>
            {!isCompact && (
              <Button {...cancelProps} variant="tonal" size="large" style={styles.cancel} />
            )}
            <FormSubmitButton
              label={submitLabel}
              icon={submitIcon}
              variant={submitVariant}
              isDisabled={isSubmitDisabled}
              style={styles.submit}
            />
          </>
        }
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          icon="Trash"
          title={t("forms.discardTitle")}
          message={t("forms.discardMessage")}
          cancelLabel={t("forms.keepEditing")}
          confirmLabel={t("forms.discard")}
          onConfirm={discardChanges}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ cancel: { flexGrow: 1 }, submit: { flexGrow: 3 } });
