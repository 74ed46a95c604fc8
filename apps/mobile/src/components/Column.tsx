import type { ReactNode } from "react";
import { View, type FlexStyle, type ViewProps } from "react-native";

export type FlexProps = ViewProps & {
  gap?: number;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  flex?: number;
};

export function Column({
  gap = 12,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[{ gap, alignItems: align, justifyContent: justify, flex }, style]}
    />
  );
}
