import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import type { DateInputProps } from "../../domain/DateInput";
import { LIGHT_COLORS } from "../../theme/colors";
import { NativeDateInput } from "./NativeDateInput";

const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});

/** Opens the picker and returns the props that the platform's picker received. */
function openPicker(props: Pick<DateInputProps, "mode" | "value" | "onChange">) {
  render(
    <NativeDateInput
      {...props}
      label="Due"
      displayText="Choose"
      confirmLabel="Done"
      cancelLabel="Cancel"
      isDisabled={false}
      textStyle={{ color: "black", fontFamily: "Inter", fontSize: 16 }}
      colors={LIGHT_COLORS}
    />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Due: Choose" }));
  return Platform.OS === "android"
    ? openAndroidPicker.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

it.each([
  ["date", "2027-03-05"],
  ["time", "23:59"],
] as const)("reports the chosen %s in local time", (mode, expectedValue) => {
  const onChange = jest.fn();
  const picker = openPicker({ mode, value: null, onChange });
  expect(onChange).not.toHaveBeenCalled();

  act(() => picker.onValueChange({}, new Date(2027, 2, 5, 23, 59)));
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

it("opens at the local midnight of the current value", () => {
  const picker = openPicker({ mode: "date", value: "2027-03-05", onChange: jest.fn() });

  expect(picker.value).toEqual(new Date(2027, 2, 5));
});
