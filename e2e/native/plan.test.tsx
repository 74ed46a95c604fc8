import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { createApiClient } from "../../apps/mobile/src/api/apiClient";
import { ApiError } from "../../apps/mobile/src/api/ApiError";
import { AppProviders } from "../../apps/mobile/src/AppProviders";
import {
  BillingRefusedError,
  type BillingService,
} from "../../apps/mobile/src/domain/BillingService";
import { useAccountStage } from "../../apps/mobile/src/hooks/useAccountStage";
import { createHttpBillingService } from "../../apps/mobile/src/infrastructure/HttpBillingService";
import { PlanCard } from "../../apps/mobile/src/pages/plan/PlanCard";
import { SubscriptionBanner } from "../../apps/mobile/src/pages/plan/SubscriptionBanner";
import { NavigationRoot } from "../../apps/mobile/src/routes/NavigationRoot";
import { createTestDependencies } from "../../apps/mobile/test/sync/testDependencies";
import { FakeBillingService } from "../../dev/mobile/FakeBillingService";

jest.mock("expo-linking", () => ({ createURL: () => "hazroom://", openURL: jest.fn() }));

configure({ asyncUtilTimeout: 30_000 });

// `/me` says Basic throughout, so a paid plan on screen can only come from the billing service.
const ACCOUNT = {
  user: { id: "user", displayName: "Amara Okonkwo", email: "amara@example.com" },
  workspaces: [{ id: "workspace", name: "Northmere", plan: "basic", subscriptionStatus: "none" }],
  memberships: [{ workspaceId: "workspace", userId: "user", role: "admin", active: true }],
  invitations: [],
};

async function getAccountOnly(path: string) {
  if (path === "/me") return ACCOUNT;
  throw new ApiError("network_error", `GET ${path} is not served`);
}

async function renderPlan(billingService: BillingService): Promise<QueryClient> {
  const apiClient = { ...createApiClient(""), get: getAccountOnly };
  const dependencies = createTestDependencies({ apiClient, billingService });
  await dependencies.storage.setItems([
    ["auth", JSON.stringify({ user: ACCOUNT.user, workspaceId: "workspace" })],
    ["token", JSON.stringify({ userId: "user", token: "token" })],
  ]);
  let queryClient: QueryClient;

  function PlanView() {
    queryClient = useQueryClient();
    if (useAccountStage() !== "ready") return null;
    return (
      <NavigationRoot>
        <SubscriptionBanner />
        <PlanCard />
      </NavigationRoot>
    );
  }

  render(
    <AppProviders dependencies={dependencies} onError={console.error}>
      <PlanView />
    </AppProviders>,
  );
  await screen.findByRole("button", { name: "Manage subscription" });
  return queryClient;
}

it.each([
  ["basic", "Free", "0 of 1 study used"],
  ["professional", "Active", "0 of 25 studies used"],
  ["team", "Team", "0 studies, no limit"],
  ["past_due", "Payment is overdue", "0 of 25 studies used"],
  ["canceled", "The Professional subscription was canceled", "0 of 1 study used"],
] as const)("shows a %s subscription", async (scenario, expectedText, expectedUsage) => {
  await renderPlan(new FakeBillingService(scenario));

  await screen.findByText(expectedText);
  expect(screen.getByLabelText(expectedUsage)).toBeOnTheScreen();
});

it.each([
  ["slow", { fetchStatus: "fetching" }, "0 of 25 studies used"],
  ["failing", { status: "error" }, "0 of 25 studies used"],
  ["refusing", { data: null }, "0 of 1 study used"],
] as const)(
  "on Professional, a %s service (%j) leaves %s",
  async (scenario, expectedQueryState, expectedUsage) => {
    const billingService = new FakeBillingService("professional");
    const queryClient = await renderPlan(billingService);
    const queryKey = ["entitlement", "workspace"];
    await screen.findByText("Professional");

    billingService.scenario = scenario;
    void queryClient.invalidateQueries({ queryKey });
    await waitFor(() =>
      expect(queryClient.getQueryState(queryKey)).toMatchObject(expectedQueryState),
    );
    // React Query notifies its observers in a task of their own.
    await act(() => new Promise((resolve) => setTimeout(resolve)));

    expect(screen.getByLabelText(expectedUsage)).toBeOnTheScreen();
  },
);

describe("with the HTTP billing service", () => {
  async function pressManage(manageUrl: string | null) {
    const entitlement = await new FakeBillingService("team").getEntitlement();
    jest.mocked(openURL).mockClear();
    await renderPlan(
      createHttpBillingService({ get: async () => ({ ...entitlement, manageUrl }) }),
    );
    fireEvent.press(screen.getByRole("button", { name: "Manage subscription" }));
  }

  it("opens the billing page through expo-linking", async () => {
    await pressManage("https://billing.example/portal");

    await waitFor(() => expect(openURL).toHaveBeenCalledWith("https://billing.example/portal"));
  });

  it("explains who manages the plan when there is no billing page", async () => {
    await pressManage(null);

    await screen.findByText("Your provider manages this plan");
    expect(openURL).not.toHaveBeenCalled();
  });

  it.each([
    ["forbidden", true],
    ["not_found", true],
    ["unauthenticated", false],
    ["rate_limited", false],
    ["unavailable", false],
    ["timeout", false],
    ["unexpected_response", false],
  ] as const)("treats %s as a refusal: %s", async (code, isRefusal) => {
    const billingService = createHttpBillingService({
      get: () => Promise.reject(new ApiError(code, code)),
    });

    await expect(billingService.getEntitlement("workspace")).rejects.toBeInstanceOf(
      isRefusal ? BillingRefusedError : ApiError,
    );
  });
});
