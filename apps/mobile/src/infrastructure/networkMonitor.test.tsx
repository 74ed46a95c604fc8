import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { createNetworkMonitor } from "./networkMonitor";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const networkMonitor = createNetworkMonitor();

it.each([
  ["the internet", { isConnected: true, isInternetReachable: true }, true],
  ["a plant network", { isConnected: true, isInternetReachable: false }, true],
  ["airplane mode", { isConnected: false, isInternetReachable: false }, false],
])("reports the link for %s, when asked and when it changes", async (_name, state, expected) => {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  jest.mocked(addNetworkStateListener).mockImplementation((emitState) => {
    emitState(state);
    return { remove };
  });

  const unsubscribe = networkMonitor.subscribe(listener);

  expect(await networkMonitor.getIsConnected()).toBe(expected);
  expect(listener.mock.calls).toEqual([[expected]]);
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
