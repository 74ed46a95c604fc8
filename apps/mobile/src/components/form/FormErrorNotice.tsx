import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { Notice } from "../Notice";

/** Shows a submission failure that belongs to no single field. */
export function FormErrorNotice(): ReactNode {
  const status: unknown = useFormikContext().status;
  return typeof status === "string" && <Notice tone="error" message={status} />;
}
