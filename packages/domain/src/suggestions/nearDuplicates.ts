import type { Suggestion } from "../schemas/suggestion";
import { normalizeLabel } from "./labels";
import { KEY_WORDS, QUALIFIER_BY_WORD, STOP_WORDS, SYNONYM_BY_WORD } from "./vocabulary";

// A false notice invites an engineer to reject a distinct hazard, and a missed one costs seconds,
// so every rule here errs towards "not a duplicate".

type Fingerprint = {
  /** Tags and numbers in order, then qualifiers in order. Near-duplicates have equal signatures. */
  signature: string;
  terms: ReadonlySet<string>;
  /** Acronyms, such as LAHH or CO, and `KEY_WORDS`. Each must occur in the other text. */
  keyTerms: readonly string[];
};

/** The Sørensen-Dice coefficient that the terms of two near-duplicates exceed. */
const SIMILARITY_THRESHOLD = 0.75;
const TOKEN = /(?:\p{L}+-|(?<![\p{L}\d])-)?\p{L}*\d(?:[.,/-]?\d|\p{L})*|\p{L}+(?:'t)?|[<>≤≥%]/gu;

const fingerprintCache = new WeakMap<Suggestion, Fingerprint>();

/**
 * Returns a suggestion outside `suggestion`'s own chain that proposes nearly the same thing for the
 * same scenario: the one decided last, or else the pending one that arrived first.
 */
export function findNearDuplicate(
  suggestion: Suggestion,
  suggestions: readonly Suggestion[],
): Suggestion | null {
  // The substring test spares most of a large study from being tokenized.
  const digitRuns = suggestion.text.match(/\d+/g) ?? [];
  const hasSameNode = createLabelMatcher(suggestion.node);
  const hasSameDeviation = createLabelMatcher(suggestion.deviation);
  const matches = suggestions.filter(
    (other) =>
      other.kind === suggestion.kind &&
      hasSameNode(other.node) &&
      hasSameDeviation(other.deviation) &&
      digitRuns.every((digitRun) => other.text.includes(digitRun)) &&
      areSimilar(getFingerprint(suggestion), getFingerprint(other)),
  );

  // A chain's members are equal word for word, so `matches` holds all of them.
  const matchById = new Map(matches.map((match) => [match.id, match]));
  const getRootId = (member: Suggestion): string => {
    const predecessor = matchById.get(member.supersedesId ?? "");
    return predecessor === undefined ? member.id : getRootId(predecessor);
  };
  const rootId = getRootId(suggestion);
  const duplicates = matches
    .filter((match) => getRootId(match) !== rootId)
    .sort((first, second) => second.lastSequence - first.lastSequence);
  return duplicates.find(({ state }) => state !== "pending") ?? duplicates.at(-1) ?? null;
}

function createLabelMatcher(expectedLabel: string | null): (label: string | null) => boolean {
  const normalizedLabel = normalizeLabel(expectedLabel ?? "");
  const resultByLabel = new Map<string | null, boolean>();
  return (label) => {
    let isMatch = resultByLabel.get(label);
    if (isMatch === undefined) {
      isMatch = normalizeLabel(label ?? "") === normalizedLabel;
      resultByLabel.set(label, isMatch);
    }
    return isMatch;
  };
}

function areSimilar(first: Fingerprint, second: Fingerprint): boolean {
  if (first.signature !== second.signature) return false;
  if (!first.keyTerms.every((term) => second.terms.has(term))) return false;
  if (!second.keyTerms.every((term) => first.terms.has(term))) return false;
  const sharedCount = [...first.terms].filter((term) => second.terms.has(term)).length;
  return (2 * sharedCount) / (first.terms.size + second.terms.size) > SIMILARITY_THRESHOLD;
}

function getFingerprint(suggestion: Suggestion): Fingerprint {
  let fingerprint = fingerprintCache.get(suggestion);
  if (fingerprint === undefined) {
    fingerprint = createFingerprint(suggestion.text);
    fingerprintCache.set(suggestion, fingerprint);
  }
  return fingerprint;
}

function createFingerprint(text: string): Fingerprint {
  const identifiers: string[] = [];
  const qualifiers: string[] = [];
  const words: string[] = [];
  const keyTerms: string[] = [];
  const plainText = text
    .normalize("NFKC")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/’/g, "'");

  for (const token of plainText.match(TOKEN) ?? []) {
    const word = token.toLowerCase();
    const qualifier = QUALIFIER_BY_WORD.get(word);
    if (STOP_WORDS.has(word)) continue;
    if (qualifier !== undefined) {
      qualifiers.push(qualifier);
    } else if (/\d|^.$/.test(word)) {
      identifiers.push(word.replace(/^(\p{L}+)-/u, "$1"));
    } else {
      const stem = SYNONYM_BY_WORD.get(word) ?? word.replace(/(?<=.{3})(?:ing|ed|es|e|s)$/, "");
      words.push(stem);
      if (token === token.toUpperCase() || KEY_WORDS.has(word)) keyTerms.push(stem);
    }
  }
  return {
    signature: JSON.stringify([identifiers, qualifiers]),
    terms: new Set([...identifiers, ...qualifiers, ...words]),
    keyTerms,
  };
}
