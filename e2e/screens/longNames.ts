/** Texts as long as users plausibly make them. */
export const LONG_NAMES = {
  chair: "Maximiliane Fernández-Villalobos de la Concepción",
  engineer: "Oluwatobiloba Adebayo-Richardson",
  member: "Siddharth Ramachandran Subramanian",
  guest: "Anne-Sophie van der Westhuizen-Lindqvist",
  company: "Northmere Process Safety and Technical Risk Consulting International Limited",
  discipline: "Instrumentation, control and functional safety",
  study:
    "Condensate stabiliser and overhead gas compression revamp, trains A and B, detailed design stage revalidation",
  facility: "Kestrel Point Onshore Gas Reception and Processing Terminal, North Plot",
  node: "Feed pumps P-101A/B from the drum outlet to the stabiliser feed control valve FV-112",
  deviation: "Reverse or misdirected flow during a pump changeover",
  model: "Northmere Piping and Instrumentation Drawing Reader",
  question:
    "Is V-100 rated for full vacuum after steam-out, and does the vendor’s data sheet agree with the nameplate and the relief study?",
  recommendation:
    "Confirm that PSV-204 is sized for the blocked outlet case at the upgraded P-101B impeller, and record the calculation in the relief dossier.",
  suggestion:
    "Add a check valve on the P-101B discharge to stop reverse flow from V-201 through the standby pump into the feed drum.",
  note: "The vendor’s calculation was checked against the latest revision of the data sheet by operations and maintenance.",
  caption: "Corroded bolts on the discharge flange, seen from the walkway above the pump plinth",
};
