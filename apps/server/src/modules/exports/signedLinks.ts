import { createHmac, hkdfSync, timingSafeEqual } from "node:crypto";
import { DomainError } from "@hazroom/domain/errors";
import { Sha256, Uuid } from "@hazroom/domain/schemas/primitives";
import Type, { type Static } from "typebox";
import type { ServerContext } from "../../context";

const LINK_LIFETIME_MS = 5 * 60_000;

export const SignedLinkQuery = Type.Object({
  membershipId: Uuid,
  expiresAt: Type.Integer(),
  signature: Sha256,
});
export type SignedLinkQuery = Static<typeof SignedLinkQuery>;

function computeSignature(
  context: ServerContext,
  exportId: string,
  link: Omit<SignedLinkQuery, "signature">,
): Buffer {
  // A derived key lets every process check a link without a further shared secret.
  const key = Buffer.from(
    hkdfSync("sha256", context.settings.auditSigningKey, "", "hazroom export link", 32),
  );
  return createHmac("sha256", key)
    .update(`${exportId}\n${link.membershipId}\n${link.expiresAt}`)
    .digest();
}

/** Returns the query string that grants one member access to one export for five minutes. */
export function signLinkQuery(
  context: ServerContext,
  exportId: string,
  membershipId: string,
): string {
  const expiresAt = context.now().getTime() + LINK_LIFETIME_MS;
  const signature = computeSignature(context, exportId, { membershipId, expiresAt }).toString(
    "hex",
  );
  return new URLSearchParams({ membershipId, expiresAt: String(expiresAt), signature }).toString();
}

export function assertLinkValid(
  context: ServerContext,
  exportId: string,
  link: SignedLinkQuery,
): void {
  if (
    !timingSafeEqual(computeSignature(context, exportId, link), Buffer.from(link.signature, "hex"))
  ) {
    throw new DomainError("forbidden", "signature does not match the link");
  }
  if (link.expiresAt <= context.now().getTime()) {
    throw new DomainError("forbidden", "The link has expired; request a new one from the app");
  }
}
