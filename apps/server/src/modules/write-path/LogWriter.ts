import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { encodeEvent, getPreviousValues } from "@hazroom/audit-log/event";
import { appendLeaf, joinHashes, type Frontier } from "@hazroom/audit-log/merkle";
import { createIdConflictError } from "@hazroom/domain/errors";
import type {
  AuditAction,
  RecordByType,
  RecordChange,
  RecordType,
} from "@hazroom/domain/recordChange";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../database/connection";
import type { LogHead } from "../../database/tables";
import { generateSalt, nodeCrypto } from "../../infrastructure/auditCrypto";
import type { Actor } from "../access/actor";
import { RECORD_TABLES } from "../records/recordTables";
import { storeBatch, type Batch, type EncodedEventRow } from "./batchRepository";
import { getFrontier, signHead, verifyHead } from "./headSignature";
import { findIdUses, type EventSummary } from "./idUseRepository";

export type AppendOptions = {
  /** The id of the request, by which its replay is recognised. */
  eventId?: string | null;
  /** The device's time, for work that was queued. */
  occurredAt?: string | null;
  /** Email addresses and secrets, which are stored in the record's row and never logged. */
  unloggedColumns?: Record<string, unknown>;
};

type LoggedFields = Record<string, unknown>;

type PendingEvent = AppendOptions & {
  recordType: RecordType;
  action: string;
  record: LoggedFields;
  previous: LoggedFields | null;
  reason: string | null;
};

/** One transaction and the logs that it has locked. */
export type WriteScope = {
  context: ServerContext;
  transaction: Transaction;
  writers: Pick<LogWriter<never>, "flush" | "notifyMembers">[];
};

function pickLoggedFields(recordType: RecordType, record: LoggedFields): LoggedFields {
  const fields: LoggedFields = {};
  for (const field of RECORD_TABLES[recordType].fields) fields[field] = record[field] ?? null;
  return fields;
}

/**
 * Changes records and appends their events to one locked log. This is the only code that writes a
 * logged table, and it derives a row and its event from the same object.
 */
export abstract class LogWriter<Types extends RecordType> {
  readonly transaction: Transaction;
  /** The server time of every event of this write. It never decreases within a log. */
  readonly at: string;

  protected readonly context: ServerContext;
  protected readonly pendingEvents: PendingEvent[] = [];
  protected abstract readonly eventsPerStatement: number;
  private frontier: Frontier;

  /** `scope.transaction` must hold the lock of `head`. */
  constructor(
    scope: WriteScope,
    protected readonly head: LogHead,
    private readonly actor: Actor,
    isNewLog: boolean,
  ) {
    this.context = scope.context;
    this.transaction = scope.transaction;
    this.frontier = getFrontier(head);
    const now = scope.context.now().toISOString();
    this.at = now > head.lastEventAt ? now : head.lastEventAt;
    if (!isNewLog) verifyHead(head, scope.context.auditKeys);
    scope.writers.push(this);
  }

  /** The size of the log, including the events appended so far. */
  get sequence(): number {
    return this.head.treeSize + this.pendingEvents.length;
  }

  /** Returns the event of an earlier request with `requestId`, or null if the id is unused. */
  async findReplay(
    requestId: string | null | undefined,
    actions: readonly AuditAction[],
  ): Promise<EventSummary | null> {
    if (!requestId) return null;
    const { events, recordIds } = await findIdUses(this.transaction, [requestId]);
    const [event] = events;
    if (!event && recordIds.length === 0) return null;
    if (event && this.isReplayOf(event, actions)) return event;
    throw createIdConflictError(requestId);
  }

  /** Whether this writer's actor appended `event` to this log, with one of `actions`. */
  isReplayOf(event: EventSummary, actions: readonly string[]): boolean {
    return (
      event.logId === this.head.id &&
      event.actorId === this.actor.id &&
      actions.includes(event.action)
    );
  }

  /**
   * Queues a change and returns its record with `lastSequence` and `number` assigned. Nothing
   * reaches the database before `flush`, so the transaction's queries do not see it yet.
   */
  append<Change extends RecordChange<Types>>(
    change: Change,
    options: AppendOptions = {},
  ): RecordByType[Change["recordType"]] {
    const { recordType, action } = change;
    const record = pickLoggedFields(recordType, change.record);
    const previous = change.previous && pickLoggedFields(recordType, change.previous);
    const ownerId = record[this.head.studyId === null ? "workspaceId" : "studyId"] ?? record.id;
    if (ownerId !== this.head.id) {
      throw new Error(`${recordType} ${change.record.id} does not belong to log ${this.head.id}`);
    }

    if ("lastSequence" in record) record.lastSequence = this.sequence + 1;
    if ("number" in record && previous === null) {
      const { lastNumbers } = this.head;
      lastNumbers[recordType] = (lastNumbers[recordType] ?? 0) + 1;
      record.number = lastNumbers[recordType];
    }
    const reason = change.reason ?? null;
    this.pendingEvents.push({ recordType, action, record, previous, reason, ...options });
    return record as RecordByType[Change["recordType"]];
  }

  /** Stores the queued records and events, and signs the new head once. `runWrite` calls it. */
  async flush(): Promise<void> {
    if (this.sequence === 0) throw new Error(`new log ${this.head.id} has no creation event`);

    let batch = this.encodeNextBatch();
    while (batch) {
      // Once the statement has been sent, the next batch is encoded while PostgreSQL works.
      [, batch] = await Promise.all([
        storeBatch(this.transaction, batch),
        setImmediate().then(() => this.encodeNextBatch()),
      ]);
    }
  }

  /** Tells connected devices about the write. `runWrite` calls it after the commit. */
  abstract notifyMembers(): Promise<void> | void;

  /** Returns null once every queued event is in the tree. Only the last batch's head is signed. */
  private encodeNextBatch(): Batch | null {
    const startIndex = this.frontier.size - this.head.treeSize;
    const pendingEvents = this.pendingEvents.slice(
      startIndex,
      startIndex + this.eventsPerStatement,
    );
    if (pendingEvents.length === 0) return null;

    const events = pendingEvents.map((event) => this.addLeaf(event));
    const head = {
      ...this.head,
      treeSize: this.frontier.size,
      subtreeHashes: joinHashes(this.frontier.hashes),
      lastEventAt: this.at,
    };
    return {
      events,
      actorId: this.actor.id,
      rowWrites: pendingEvents.map(({ recordType, record, previous, unloggedColumns }) => ({
        recordType,
        isInsert: previous === null,
        row: unloggedColumns ? { ...unloggedColumns, ...record } : record,
      })),
      head: head.treeSize === this.sequence ? signHead(head, this.context.auditKeys) : head,
    };
  }

  private addLeaf(event: PendingEvent): EncodedEventRow {
    const { workspaceId, studyId } = this.head;
    const fields = {
      id: event.eventId ?? randomUUID(),
      sequence: this.frontier.size + 1,
      action: event.action,
      actorId: this.actor.id,
      targetId: event.record.id as string,
      at: this.at,
      workspaceId,
      studyId,
    };
    const payload = {
      salt: generateSalt(),
      actorName: this.actor.name,
      actorType: this.actor.type,
      recordType: event.recordType,
      record: event.record,
      previousValues: getPreviousValues(event.previous, event.record),
      reason: event.reason,
      occurredAt: event.occurredAt ?? null,
    };
    const encoded = encodeEvent(fields, payload, nodeCrypto);
    const { frontier, subtreeHashes } = appendLeaf(this.frontier, encoded.leafHash, nodeCrypto);
    this.frontier = frontier;
    return {
      id: fields.id,
      action: fields.action,
      targetId: fields.targetId,
      envelope: encoded.envelopeText,
      payload: encoded.payloadText,
      subtreeHashes,
    };
  }
}
