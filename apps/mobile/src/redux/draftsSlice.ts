import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

type DraftsState = Record<string, unknown>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    replaceDrafts: (_state, action: PayloadAction<DraftsState>) => action.payload,
    setDraft(state, action: PayloadAction<{ key: string; value: unknown }>) {
      state[action.payload.key] = action.payload.value;
    },
    deleteDraft(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { replaceDrafts, setDraft, deleteDraft } = draftsSlice.actions;
