import type { SampleRecommendation } from "./content";
import { SampleStudyWriter, type SampleTeam } from "./SampleStudyWriter";

const STUDIES = [
  {
    fields: {
      title: "Flare header tie-in",
      facility: "Kestrel Point Gas Terminal",
      nodes: ["Tie-in spool SP-601", "Knock-out drum V-610", "Flare stack FL-620"],
    },
    questionCount: 0,
    recommendationCount: 14,
    closedCount: 14,
    lateCount: 0,
  },
  {
    fields: {
      title: "Hydrogen compressor K-410",
      facility: "Eastfleet Chemicals",
      nodes: [
        "Suction drum V-405",
        "Compressor K-410",
        "Aftercooler E-415",
        "Seal gas panel PK-418",
      ],
    },
    questionCount: 0,
    recommendationCount: 4,
    closedCount: 1,
    lateCount: 0,
  },
  {
    fields: {
      title: "Ammonia road tanker loading",
      facility: "Eastfleet Chemicals",
      nodes: [
        "Storage sphere T-701",
        "Loading pump P-705",
        "Loading arm LA-710",
        "Vapour return drum V-712",
        "Vent scrubber C-720",
        "Drain pot V-725",
      ],
    },
    questionCount: 3,
    recommendationCount: 11,
    closedCount: 2,
    lateCount: 0,
  },
  {
    fields: {
      title: "Tank farm overfill protection",
      facility: "Harrow Quay Storage",
      nodes: [
        "Import manifold M-11",
        "Gasoline tank T-21",
        "Gasoline tank T-22",
        "Transfer pump P-31",
        "Slops tank T-40",
      ],
    },
    questionCount: 1,
    recommendationCount: 9,
    closedCount: 5,
    lateCount: 0,
  },
  {
    fields: {
      title: "Amine regeneration unit",
      facility: "Kestrel Point Gas Terminal",
      nodes: [
        "Flash drum V-501",
        "Lean/rich exchanger E-505",
        "Regenerator C-510",
        "Reboiler E-512",
        "Overhead condenser E-514",
        "Reflux drum V-515",
        "Lean amine pump P-520",
      ],
    },
    questionCount: 6,
    recommendationCount: 22,
    closedCount: 9,
    lateCount: 1,
  },
];

const OWNERS = ["priya", "diego", "tomas", "hannah", "amara", "kenji"] as const;
const ACTIONS = [
  "Check the relief case for",
  "Add an isolation procedure for",
  "Review the alarm settings on",
  "Confirm the materials of",
  "Set an inspection interval for",
];
const QUESTIONS = [
  "What is the design pressure of",
  "Who holds the inspection history of",
  "What happens on loss of power to",
];

/** Loads the smaller studies that fill the Studies screen. A fully closed one is archived. */
export async function loadOtherStudies(team: SampleTeam): Promise<void> {
  for (const [studyIndex, { fields, ...counts }] of STUDIES.entries()) {
    team.clock.setTime(-45 + 5 * studyIndex, "09:00");
    const writer = await SampleStudyWriter.createStudy(team, fields);
    const nodeNames = fields.nodes.map((node) => node.charAt(0).toLowerCase() + node.slice(1));
    const recommendations = Array.from(
      { length: counts.recommendationCount },
      (_, index): SampleRecommendation => ({
        text: `${ACTIONS[Math.floor(index / nodeNames.length)]} ${nodeNames[index % nodeNames.length]}`,
        owner: OWNERS[index % OWNERS.length] ?? "amara",
        nodeIndex: index % nodeNames.length,
        dueInDays: index < counts.closedCount + counts.lateCount ? -4 : 10 + 2 * index,
        closedNote:
          index < counts.closedCount ? "Done, and filed in the unit's safety dossier." : undefined,
      }),
    );

    await writer.startSession();
    for (let nodeIndex = 0; nodeIndex < counts.questionCount; nodeIndex++) {
      const text = `${QUESTIONS[nodeIndex % QUESTIONS.length]} ${nodeNames[nodeIndex]}?`;
      await writer.parkQuestion({ text, raiser: OWNERS[nodeIndex] ?? "amara", nodeIndex });
    }
    await writer.addRecommendations(recommendations);
    team.clock.advanceMinutes(330);
    await writer.closeSession(fields.nodes);
    team.clock.setTime(-42 + 5 * studyIndex, "10:00");
    await writer.closeRecommendations(recommendations);
    if (counts.closedCount === counts.recommendationCount)
      await team.users.amara.request("POST", `/studies/${writer.study.id}/archive`);
  }
}
