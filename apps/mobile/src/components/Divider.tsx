import { memo, type ReactNode } from "react";
import { Divider as PaperDivider } from "react-native-paper";

export const Divider = memo(function Divider(): ReactNode {
  return <PaperDivider bold />;
});
