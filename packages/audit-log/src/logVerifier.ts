import { areBytesEqual } from "./bytes";
import type { AuditCrypto } from "./crypto";
import { type AuditEvent, hashPayloadText, listDifferingFields } from "./event";
import type { ParsedEvent } from "./eventText";
import { addFailure, type FailureCode, type VerificationFailure } from "./failures";
import { type FileFault, getLoggedFile, type LoggedFile } from "./loggedFiles";
import { appendLeaf, EMPTY_FRONTIER, hashLeaf, isFrontierOf, type TreeHead } from "./merkle";

type RecordFields = Readonly<Record<string, unknown>>;

/** A record as its last event left it. */
type LoggedRecord = {
  recordType: string;
  targetId: string;
  sequence?: number;
  record: RecordFields;
};

type FileInspector = (file: LoggedFile) => Promise<FileFault | null>;

function getRecordKey(recordType: string, id: string): string {
  return `${recordType} ${id}`;
}

/**
 * Checks one log in a single pass, for the server, the device and the bundle verifier alike. Add
 * every event in order, then check the tree head, the records and the files. Memory grows with the
 * number of records, not of events.
 */
export class LogVerifier {
  readonly failures: VerificationFailure[] = [];

  private readonly logId: string;
  private readonly crypto: AuditCrypto;
  private readonly loggedRecords = new Map<string, LoggedRecord>();
  private readonly comparedRecordKeys = new Set<string>();
  private frontier = EMPTY_FRONTIER;
  private lastSequence = 0;
  private lastEventAt = "";
  /** After a located event fault every hash above it differs, which adds no information. */
  private hasEventFailure = false;

  constructor(logId: string, crypto: AuditCrypto) {
    this.logId = logId;
    this.crypto = crypto;
  }

  get eventCount(): number {
    return this.frontier.size;
  }

  /** Returns whether the events added so far are exactly the tree of `treeHead`. */
  matchesTreeHead(treeHead: TreeHead): boolean {
    return isFrontierOf(this.frontier, treeHead, this.crypto);
  }

  /**
   * Adds the next event, or null for one that could not be parsed. `storedHashes`, the subtree
   * hashes on its row, locate an alteration that otherwise shows only as a different root.
   */
  addEvent(parsed: ParsedEvent | null, storedHashes?: readonly Uint8Array[]): void {
    const leafHash = hashLeaf(parsed?.envelopeText ?? "", this.crypto);
    const { frontier, subtreeHashes } = appendLeaf(this.frontier, leafHash, this.crypto);
    this.frontier = frontier;
    if (!parsed) {
      this.lastSequence += 1;
      this.failEvent({ code: "event_malformed", sequence: this.lastSequence });
      return;
    }
    const { event, payloadText } = parsed;
    this.checkOrder(event);
    const differingLevel = storedHashes
      ? subtreeHashes.findIndex((hash, level) => {
          const storedHash = storedHashes[level];
          return !storedHash || !areBytesEqual(hash, storedHash);
        })
      : -1;
    if (
      differingLevel === 0 ||
      (event.studyId ?? event.workspaceId) !== this.logId ||
      hashPayloadText(payloadText, this.crypto) !== event.payloadHash
    ) {
      this.failEvent({ code: "event_altered", sequence: event.sequence });
    } else if (differingLevel > 0 && !this.hasEventFailure) {
      const sequence = event.sequence - 2 ** differingLevel + 1;
      this.failEvent({ code: "range_altered", sequence, toSequence: event.sequence });
    }
    this.applyEvent(event);
  }

  checkTreeHead(treeHead: TreeHead): void {
    if (this.lastSequence < treeHead.treeSize) {
      this.failEvent({ code: "event_missing", sequence: this.lastSequence + 1 });
    } else if (this.lastSequence > treeHead.treeSize) {
      this.failEvent({ code: "event_unsigned", sequence: treeHead.treeSize + 1 });
    } else if (!this.hasEventFailure && !this.matchesTreeHead(treeHead)) {
      this.failEvent({ code: "root_mismatch" });
    }
  }

  /** Compares a stored record's logged fields with its last event. */
  checkRecord(recordType: string, record: RecordFields & { id: string }): void {
    const key = getRecordKey(recordType, record.id);
    const logged = this.loggedRecords.get(key);
    if (!logged) {
      this.failRecord("record_unlogged", { recordType, targetId: record.id, record });
      return;
    }
    this.comparedRecordKeys.add(key);
    const fields = listDifferingFields(logged.record, record);
    if (fields.length > 0) this.failRecord("record_altered", logged, fields);
  }

  /** Reports each logged record that `checkRecord` was not given. */
  checkMissingRecords(ignoredRecordTypes: readonly string[] = []): void {
    for (const [key, logged] of this.loggedRecords) {
      if (this.comparedRecordKeys.has(key) || ignoredRecordTypes.includes(logged.recordType)) {
        continue;
      }
      this.failRecord("record_missing", logged);
    }
  }

  /** The last check. Inspects `concurrency` files at a time, and keeps their faults in order. */
  async checkFiles(
    inspectFile: FileInspector,
    ignoredRecordTypes: readonly string[] = [],
    concurrency = 1,
  ): Promise<void> {
    const entries = [...this.loggedRecords.values()].flatMap((logged) => {
      const file = ignoredRecordTypes.includes(logged.recordType) ? null : getLoggedFile(logged);
      return file ? { logged, file } : [];
    });
    // Reading files causes many garbage collections, each of which would visit every record.
    this.loggedRecords.clear();
    this.comparedRecordKeys.clear();
    for (let index = 0; index < entries.length; index += concurrency) {
      const inspections = entries
        .slice(index, index + concurrency)
        .map(async ({ logged, file }) => ({ logged, fault: await inspectFile(file) }));
      for (const { logged, fault } of await Promise.all(inspections)) {
        if (fault) this.failRecord(fault, logged);
      }
    }
  }

  private checkOrder({ sequence, at }: AuditEvent): void {
    const expectedSequence = this.lastSequence + 1;
    if (sequence > expectedSequence) {
      this.failEvent({ code: "event_missing", sequence: expectedSequence });
    } else if (sequence < expectedSequence || at < this.lastEventAt) {
      this.failEvent({ code: "event_out_of_order", sequence });
    }
    this.lastSequence = Math.max(this.lastSequence, sequence);
    this.lastEventAt = at;
  }

  /**
   * An event with its `previousValues` undone must equal the record's prior event. Otherwise a row
   * edited in the database would be signed, and so hidden, by the next genuine change to it.
   */
  private applyEvent({ sequence, targetId, payload }: AuditEvent): void {
    const { recordType, record, previousValues } = payload;
    const key = getRecordKey(recordType, targetId);
    const prior = this.loggedRecords.get(key);
    const logged = { recordType, targetId, sequence, record };
    this.loggedRecords.set(key, logged);
    if (prior && previousValues) {
      const undone = { ...record, ...previousValues, lastSequence: prior.record.lastSequence };
      const fields = listDifferingFields(prior.record, undone);
      if (fields.length > 0) this.failRecord("record_discontinuity", logged, fields);
    } else if (prior ?? previousValues) {
      this.failRecord("record_discontinuity", logged);
    }
  }

  private failEvent(failure: VerificationFailure): void {
    this.hasEventFailure = true;
    addFailure(this.failures, failure);
  }

  private failRecord(code: FailureCode, logged: LoggedRecord, fields?: string[]): void {
    const { record, ...location } = logged;
    const recordNumber = typeof record.number === "number" ? record.number : undefined;
    addFailure(this.failures, { code, ...location, recordNumber, fields });
  }
}
