import type { SampleQuestion } from "./content";

export const QUESTIONS_BY_SESSION: SampleQuestion[][] = [
  [
    {
      text: "Is V-100 rated for full vacuum?",
      raiser: "priya",
      nodeIndex: 0,
      answer: "Yes. The data sheet gives full vacuum at 85 °C, and the nameplate agrees.",
    },
    {
      text: "What is the fail position of FV-112?",
      raiser: "diego",
      nodeIndex: 1,
      answer: "It fails closed on loss of air or signal.",
    },
    {
      text: "When was NRV-101A last inspected?",
      raiser: "hannah",
      nodeIndex: 1,
      answer: "At the last turnaround. The disc and spring were replaced.",
    },
  ],
  [
    {
      text: "Can both feed pumps run together?",
      raiser: "kenji",
      nodeIndex: 1,
      answer: "Only for a changeover, for at most five minutes. No interlock prevents it.",
    },
    {
      text: "What is the corrosion allowance on V-201?",
      raiser: "tomas",
      nodeIndex: 2,
      answer: "3 mm. The last survey measured a loss of 0.4 mm.",
    },
  ],
  [
    {
      text: "Is the E-205 tube side rated for the shell pressure?",
      raiser: "priya",
      nodeIndex: 3,
      answer: "Yes. Both sides are designed for 25 barg.",
    },
    {
      text: "Does the T-310 bund hold 110% of the tank?",
      raiser: "hannah",
      nodeIndex: 4,
      answer: "It holds 118%, according to the civil survey.",
    },
  ],
  [
    {
      text: "Where does the V-201 drain discharge?",
      raiser: "diego",
      nodeIndex: 7,
      answer: "To the closed drain drum, through a locked spectacle blind.",
    },
    {
      text: "Was the flare header checked for the higher PSV-204 relief load?",
      raiser: "tomas",
      nodeIndex: 5,
    },
  ],
  [
    {
      text: "Can the night shift reach the FV-112 bypass within ten minutes?",
      raiser: "hannah",
      nodeIndex: 1,
    },
  ],
  [
    {
      text: "What is the shut-off head of P-101B with the new impeller?",
      raiser: "priya",
      nodeIndex: 1,
    },
    {
      text: "Does LAHH-310 share a tapping with the T-310 level transmitter?",
      raiser: "diego",
      nodeIndex: 4,
    },
  ],
];
