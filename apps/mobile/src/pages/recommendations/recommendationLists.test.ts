import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { CHAIR, INACTIVE_MEMBER, TestStudy } from "@hazroom/domain/test/testStudy";
import { expect, it } from "vitest";
import { listOwnerOptions, NO_OWNER } from "./owners";
import { groupRecommendations } from "./recommendationLists";

it("groups recommendations as open by number, late by due date, and closed by recency", () => {
  const fieldSets: Partial<Recommendation>[] = [
    { number: null },
    { number: 1, dueDate: "2027-03-11", status: "in_progress" },
    { number: 2, dueDate: "2027-03-10" },
    { number: 3, dueDate: "2027-03-05", status: "in_progress" },
    { number: 4, dueDate: "2027-03-05", status: "closed", updatedAt: "2027-03-01T00:00:00.000Z" },
    { number: 5, status: "closed", updatedAt: "2027-03-02T00:00:00.000Z" },
  ];
  const base = new TestStudy().addRecommendation();
  const recommendations = fieldSets.map((fields) => ({ ...base, ...fields }));

  expect(groupRecommendations(recommendations, "2027-03-11")).toMatchObject({
    open: [{ number: 1 }, { number: null }],
    late: [{ number: 3 }, { number: 2 }],
    closed: [{ number: 5 }, { number: 4 }],
  });
});

it("offers each owner once: members, then outside parties, then former members", () => {
  const owners = [
    { ownerId: INACTIVE_MEMBER.userId, ownerName: "Kenji Arata" },
    { ownerId: CHAIR.userId, ownerName: "Amara Eze" },
    { ownerId: null, ownerName: "Calder Pumps" },
    { ownerId: null, ownerName: "calder  pumps" },
    NO_OWNER,
  ];
  expect(listOwnerOptions([CHAIR], owners)).toMatchObject([
    { label: "Amara Okonkwo", group: "Members" },
    { label: "Calder Pumps", group: "Outside parties" },
    { label: "Kenji Arata", group: "Former members" },
  ]);
});
