import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { useState, type ReactNode } from "react";
import { Button, Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from "react-native";
import type { DateInputProps } from "../../domain/DateInput";

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

export function NativeDateInput({
  label,
  mode,
  value,
  onChange,
  displayText,
  confirmLabel,
  cancelLabel,
  isDisabled,
  textStyle,
  colors,
}: DateInputProps): ReactNode {
  // Android has its own dialog. The iOS picker is a view, whose selection waits here until confirmed.
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);

  function commitDate(date: Date): void {
    setSelectedDate(null);
    onChange(moment(date).format(VALUE_FORMATS[mode]));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value === null ? new Date() : moment(value, VALUE_FORMATS[mode]).toDate();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setSelectedDate(initialDate);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${displayText}`}
        disabled={isDisabled}
        onPress={openPicker}
        style={styles.trigger}
      >
        <Text style={textStyle}>{displayText}</Text>
      </Pressable>
      {selectedDate && (
        <Modal
          transparent
          animationType="fade"
          supportedOrientations={["portrait", "landscape"]}
          onRequestClose={() => setSelectedDate(null)}
        >
          <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
            <View style={[styles.panel, { backgroundColor: colors.surface }]}>
              <DateTimePicker
                mode={mode}
                display={mode === "date" ? "inline" : "spinner"}
                accentColor={colors.primary}
                value={selectedDate}
                onValueChange={(_event, date) => setSelectedDate(date)}
              />
              <View style={styles.actions}>
                <Button
                  title={cancelLabel}
                  color={colors.primary}
                  onPress={() => setSelectedDate(null)}
                />
                <Button
                  title={confirmLabel}
                  color={colors.primary}
                  onPress={() => commitDate(selectedDate)}
                />
              </View>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  scrim: { flex: 1, alignItems: "center", justifyContent: "center" },
  panel: { borderRadius: 24, paddingVertical: 12 },
  actions: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 12 },
});
