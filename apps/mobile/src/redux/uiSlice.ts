import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Appearance = "system" | "light" | "dark";

type UiState = {
  appearance: Appearance;
  /** Whether the server is reachable, as far as the last request or connectivity event showed. */
  isOnline: boolean;
  /** Device time minus server time. It is 0 while the difference is tolerable. */
  clockOffsetMinutes: number;
};

const initialState: UiState = { appearance: "system", isOnline: true, clockOffsetMinutes: 0 };

export const uiSlice = createSlice({
  name: "ui",
  initialState,
  reducers: {
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setClockOffsetMinutes(state, action: PayloadAction<number>) {
      state.clockOffsetMinutes = action.payload;
    },
  },
});

export const { setAppearance, setIsOnline, setClockOffsetMinutes } = uiSlice.actions;
