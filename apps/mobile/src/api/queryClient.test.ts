import { QueryObserver } from "@tanstack/react-query";
import { expect, it } from "vitest";
import { createQueryClient, invalidateAfterChange } from "./queryClient";

it("fetches a query again if the server changed during its first fetch", async () => {
  const queryClient = createQueryClient();
  const queryKey = ["members"];
  let serverValue = "before";
  new QueryObserver(queryClient, { queryKey, queryFn: async () => serverValue }).subscribe(
    () => {},
  );

  serverValue = "after";
  await invalidateAfterChange(queryClient, { queryKey });

  expect(queryClient.getQueryData(queryKey)).toBe("after");
});
