import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "./Divider";

/** The rows of a card, with a divider between each two. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}
