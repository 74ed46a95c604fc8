import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { act, renderHook } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { ApiError } from "../../../api/ApiError";
import type { Decider } from "./useDecider";
import { useDecideSuggestion } from "./useDecideSuggestion";

// Browsers have no haptics, so the end-to-end tests cannot observe them.
const mockPost = jest.fn();
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock("../../../hooks/useDependencies", () => ({
  useDependencies: () => ({ apiClient: { post: mockPost }, generateId: () => "request" }),
}));
jest.mock("../../../hooks/useIsOnline", () => ({ useIsOnline: () => true }));
jest.mock("../../../hooks/useRefreshStudy", () => ({ useRefreshStudy: () => jest.fn() }));

const suggestion = { id: "suggestion", number: 1, state: "pending" } as Suggestion;
const decider = { membership: { userId: "amara" }, recordActivity() {} } as Decider;

async function confirmDecision(decision: "accept" | "reject"): Promise<unknown[]> {
  jest.mocked(notificationAsync).mockClear();
  const { result } = renderHook(() =>
    useDecideSuggestion({ suggestion, decider, displayedDrawingId: null, onRecorded: jest.fn() }),
  );
  act(() => result.current.startDecision(decision));
  await act(() => result.current.confirmDecision("Duplicate"));
  return jest.mocked(notificationAsync).mock.calls.flat();
}

it.each(["accept", "reject"] as const)("plays the success pattern for %s", async (decision) => {
  const record = {
    state: `${decision}ed`,
    decidedByName: "Amara",
    decidedAt: "2027-03-11T10:42:00Z",
  };
  mockPost.mockResolvedValue({ suggestion: { ...suggestion, ...record }, recommendation: null });
  expect(await confirmDecision(decision)).toEqual([NotificationFeedbackType.Success]);
});

it("plays the warning pattern when someone else decided first", async () => {
  const details = { state: "accepted", decidedBy: "priya" };
  mockPost.mockRejectedValue(new ApiError("already_decided", "decided", { details }));
  expect(await confirmDecision("accept")).toEqual([NotificationFeedbackType.Warning]);
});
