// English word lists for near-duplicate detection. The words of one line have the same meaning.

function indexSynonyms(lines: readonly string[]): ReadonlyMap<string, string> {
  return new Map(lines.flatMap((line) => line.split(" ").map((word) => [word, line] as const)));
}

/** Directions, negations, counts and units: one such word changes the scenario. */
export const QUALIFIER_BY_WORD = indexSynonyms([
  "high higher highest hi",
  "low lower lowest lo",
  "more excess excessive much",
  "less insufficient little",
  "open opens opened opening",
  "close closes closed closing closure shut shuts",
  "increase increases increased increasing rise rises rising raise raises raised",
  "decrease decreases decreased decreasing fall falls falling drop drops reduce reduces reduced lowers",
  "above over exceeds exceeding > ≥",
  "below under < ≤",
  "maximum max",
  "minimum min",
  "inlet suction",
  "outlet discharge",
  "hot hotter heating heats overheats overheated overheating",
  "cold colder cooling cools overcools overcooled overcooling",
  "overpressure overpressures overpressured",
  "underpressure vacuum",
  "start starts started starting startup",
  "stops stopped",
  "reverse backflow",
  "fast faster",
  "slow slower",
  "early earlier",
  "late later",
  "large larger",
  "small smaller",
  "energised energized",
  "deenergised deenergized de",
  "enable enables enabled",
  "disable disables disabled",
  "remove removes removed delete",
  "manual manually",
  "automatic automatically",
  "no not never none without cannot can't doesn't don't isn't aren't won't",
  ..."upstream downstream before after top bottom up down off full empty left right".split(" "),
  ..."overfill underfill oversized undersized internal external".split(" "),
  ..."zero one two three four five six seven eight nine ten first second third both".split(" "),
  ..."% bar barg bara mbar psi psig psia kpa mpa mm cm kg ppm seconds minutes hours".split(" "),
  ..."daily weekly monthly annually".split(" "),
]);

export const SYNONYM_BY_WORD = indexSynonyms([
  "add adding install installing provide providing fit fitting",
  "prevent prevents stop avoid avoids",
  "fail fails failed failing failure",
  "confirm verify ensure",
  "lose loses lost loss",
  "cause causes causing lead leads leading result results resulting",
]);

/** What is measured and what acts on it: a pressure alarm is not a temperature trip. */
export const KEY_WORDS: ReadonlySet<string> = new Set(
  "pressure temperature level vibration speed voltage current alarm trip".split(" "),
);

export const STOP_WORDS: ReadonlySet<string> = new Set(
  `a an and are as at be by can consider could for from if in into is it its may of on
   should so that the then this to when which will with would`.split(/\s+/),
);
