import type { ReactNode } from "react";
import { useLayout } from "../theme/useLayout";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import type { IconName } from "./icons";

type CollapsibleButtonProps = {
  label: string;
  icon: IconName;
  variant: "primary" | "surface";
  onPress: () => void;
};

/** A button beside a title. With large text on a phone it shows its icon alone. */
export function CollapsibleButton(props: CollapsibleButtonProps): ReactNode {
  const { isCompact, hasLargeText } = useLayout();
  return isCompact && hasLargeText ? <IconButton {...props} /> : <Button {...props} />;
}
