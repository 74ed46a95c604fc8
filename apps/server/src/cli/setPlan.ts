import { Uuid } from "@hazroom/domain/schemas/primitives";
import { Plan, SubscriptionStatus, SubscriptionUpdate } from "@hazroom/domain/schemas/workspace";
import { Argument, type Command, Option } from "commander";
import Type from "typebox";
import { parseInput } from "../http/validation";
import { setSubscription } from "../modules/entitlements/service";
import { withServerContext } from "./withServerContext";

const SetPlanInput = Type.Object({ workspaceId: Uuid, ...SubscriptionUpdate.properties });

type SetPlanOptions = { status?: string; statusChangedAt?: string; billingCustomerId?: string };

export function registerSetPlanCommand(program: Command): void {
  program
    .command("set-plan")
    .description("set a workspace's plan and subscription status")
    .argument("<workspaceId>", "shown to admins under Settings, Plan")
    .addArgument(new Argument("<plan>").choices(Plan.enum))
    .addOption(
      new Option("--status <status>", "default: none for basic, otherwise active").choices(
        SubscriptionStatus.enum,
      ),
    )
    .option("--status-changed-at <time>", "ISO 8601 time from which a grace period counts")
    .option("--billing-customer-id <id>", "the workspace's id in the billing system")
    .action(async (workspaceId: string, plan: string, { status, ...options }: SetPlanOptions) => {
      const subscriptionStatus = status ?? (plan === "basic" ? "none" : "active");
      const input = parseInput(SetPlanInput, { workspaceId, plan, subscriptionStatus, ...options });
      await withServerContext(async (context) => {
        const workspace = await setSubscription(context, input.workspaceId, input);
        console.log(JSON.stringify(workspace, null, 2));
      });
    });
}
