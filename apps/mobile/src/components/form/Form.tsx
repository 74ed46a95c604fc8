import type { ValidationIssue } from "@hazroom/domain/errors";
import {
  FormikProvider,
  useFormik,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from "formik";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import type { ISchema } from "yup";
import { hasErrorCode } from "../../api/ApiError";
import { useDraftStore } from "../../hooks/useDraftStore";
import { i18n } from "../../i18n/i18n";
import { playWarningHaptic } from "../haptics";
import { FormError, getSubmitErrorMessage } from "./FormError";

export type FormProps<Values> = {
  /** The key under which changed fields are stored on the device. Null stores nothing. */
  draftKey: string | null;
  /** Fields that the draft leaves out. */
  unstoredFields?: readonly string[];
  /** JSON values. They are read at mount and after each successful submission. */
  initialValues: Values;
  validationSchema?: ISchema<unknown>;
  /** `values` has trimmed strings. A rejection keeps the input and shows the error. */
  onSubmit: (values: Values, initialValues: Values) => unknown;
  children: ReactNode | ((formik: FormikProps<Values>) => ReactNode);
};

/** A Formik form with a stored draft. It renders no view of its own. */
export function Form<Values extends FormikValues>(props: FormProps<Values>): ReactNode {
  return <KeyedForm key={props.draftKey} {...props} />;
}

function KeyedForm<Values extends FormikValues>({
  draftKey,
  unstoredFields,
  initialValues,
  validationSchema,
  onSubmit,
  children,
}: FormProps<Values>): ReactNode {
  const { getDraft, saveDraft, removeDraft } = useDraftStore();
  const [baseValues, setBaseValues] = useState(initialValues);
  const [restoredValues] = useState(() => ({
    ...initialValues,
    ...(draftKey !== null && getDraft<Partial<Values>>(draftKey)),
  }));
  const [successCount, setSuccessCount] = useState(0);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const submissionRef = useRef<Promise<void> | null>(null);

  function storeChanges(values: Values): void {
    if (draftKey === null) return;
    // Unchanged fields are left out, so that an old draft never reverts someone else's edit.
    const changes = Object.entries(values).filter(
      ([name, value]) =>
        !unstoredFields?.includes(name) &&
        JSON.stringify(value) !== JSON.stringify(baseValues[name]),
    );
    if (changes.length === 0 && getDraft(draftKey) === undefined) return;
    const write =
      changes.length > 0 ? saveDraft(draftKey, Object.fromEntries(changes)) : removeDraft(draftKey);
    // With full storage the draft stays in memory, and the submission reports the failure.
    write.catch(() => undefined);
  }

  async function submitValues(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
    helpers.setStatus(undefined);
    try {
      await onSubmit(trimValues(values), baseValues);
      storeChanges(baseValues);
      setSuccessCount((count) => count + 1);
    } catch (error) {
      showSubmitError(error, values, helpers);
    }
  }

  const formik = useFormik<Values>({
    initialValues: restoredValues,
    validationSchema,
    validateOnBlur: false,
    validateOnChange: hasSubmitted,
    // A second tap joins the submission in progress.
    onSubmit(values, helpers) {
      if (submissionRef.current === null) {
        submissionRef.current = submitValues(values, helpers).finally(() => {
          submissionRef.current = null;
        });
      }
      return submissionRef.current;
    },
  });
  if (hasSubmitted !== formik.submitCount > 0) setHasSubmitted(!hasSubmitted);

  const handleValuesChange = useEffectEvent(storeChanges);
  useEffect(() => handleValuesChange(formik.values), [formik.values]);

  const hasFailed =
    formik.submitCount > 0 &&
    !formik.isSubmitting &&
    (!formik.isValid || formik.status !== undefined);
  useEffect(() => {
    if (hasFailed) playWarningHaptic();
  }, [hasFailed, formik.submitCount]);

  const resetValues = useEffectEvent(() => {
    setBaseValues(initialValues);
    formik.resetForm({ values: initialValues });
  });
  useEffect(() => {
    if (successCount > 0) resetValues();
  }, [successCount]);

  return (
    <FormikProvider value={formik}>
      {typeof children === "function" ? children(formik) : children}
    </FormikProvider>
  );
}

function trimValues<Values extends Record<string, unknown>>(values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === "string" && !/password/i.test(name) ? value.trim() : value,
  ]);
  return Object.fromEntries(entries) as Values;
}

function showSubmitError<Values extends FormikValues>(
  error: unknown,
  values: Values,
  helpers: FormikHelpers<Values>,
): void {
  if (error instanceof FormError && error.fieldName !== undefined) {
    helpers.setFieldError(error.fieldName, error.message);
    return;
  }
  helpers.setStatus(getSubmitErrorMessage(error));
  if (!hasErrorCode(error, "validation_failed")) return;

  for (const { path } of (error.details?.issues ?? []) as ValidationIssue[]) {
    const fieldName = path.split(/[./]/).find((segment) => Object.hasOwn(values, segment));
    if (fieldName !== undefined) helpers.setFieldError(fieldName, i18n.t("forms.invalidValue"));
  }
}
