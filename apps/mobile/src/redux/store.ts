import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { ApiClient } from "../api/apiClient";
import type { UserSession } from "../domain/UserSession";
import { authSlice } from "./authSlice";
import { draftsSlice } from "./draftsSlice";
import { outboxSlice } from "./outboxSlice";
import { uiSlice } from "./uiSlice";

const rootReducer = combineSlices(authSlice, draftsSlice, outboxSlice, uiSlice);

type ThunkServices = { apiClient: ApiClient; userSession: UserSession };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkServices,
  UnknownAction
>;

export function createStore(services: ThunkServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
    // The state holds confidential study text, which a browser extension must not receive.
    devTools: false,
  });
}

/** Calls `listener` whenever the selected value changes. Returns a function that unsubscribes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): () => void {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}
