import type { ReactElement, ReactNode } from "react";
import { Card } from "../../components/Card";
import { AuthFrame, type AuthFrameProps } from "./AuthFrame";

/** One step of signing in: a single card, with `footer` below it. */
export function AuthLayout({
  children,
  footer,
  ...frameProps
}: AuthFrameProps & { footer?: ReactNode }): ReactElement {
  return (
    <AuthFrame {...frameProps}>
      <Card gap={16}>{children}</Card>
      {footer}
    </AuthFrame>
  );
}
