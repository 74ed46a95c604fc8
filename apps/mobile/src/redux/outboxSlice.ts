import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ApiErrorCode } from "../api/ApiError";
import type { OutboxItem, QuarantinedItem } from "../domain/OutboxItem";

export type OutboxContent = {
  /** The signed-in user's stored items, oldest first. */
  items: OutboxItem[];
  quarantinedItems: QuarantinedItem[];
};

type Upload = { photoId: string; progress: number };

type OutboxState = OutboxContent & {
  upload: Upload | null;
  /** Why a queue's last drain left items pending. */
  delayCauseByKind: Record<OutboxItem["kind"], ApiErrorCode | null>;
};

const initialState: OutboxState = {
  items: [],
  quarantinedItems: [],
  upload: null,
  delayCauseByKind: { mutation: null, photo: null },
};

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    resetOutbox: () => initialState,
    setOutboxContent(state, action: PayloadAction<OutboxContent>) {
      Object.assign(state, action.payload);
    },
    setUpload(state, action: PayloadAction<Upload | null>) {
      state.upload = action.payload;
    },
    setDelayCause(
      state,
      action: PayloadAction<{ kind: OutboxItem["kind"]; code: ApiErrorCode | null }>,
    ) {
      state.delayCauseByKind[action.payload.kind] = action.payload.code;
    },
  },
});

export const { resetOutbox, setOutboxContent, setUpload, setDelayCause } = outboxSlice.actions;
