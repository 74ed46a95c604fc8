export const BUNDLE_README = `Hazroom evidence bundle
=======================

This archive is the complete, signed history of one hazard study.

  manifest.json    Format version, study id and the server's public keys
  checkpoint.txt   The server's signature over the whole history
  events.jsonl     Every change to the study, one per line, oldest first
  files/           Photos and drawings, each named by its SHA-256

Keep the ZIP file as it is. This README and the manifest are not signed.


Get the key first
-----------------

Anyone can make a bundle and sign it with a key of their own. Take the verifier
key from a source other than this archive: your own records, an earlier report,
or /audit-keys on the organisation's Hazroom server.


Verify it with Hazroom
----------------------

Open /app/verify on any Hazroom server. The page needs no account and uploads
nothing, and it lets you read and search the history. Or, in Hazroom's source
directory and without a network:

  npm run audit:verify -- <bundle.zip> --key <verifier key>

If you hold a checkpoint from an earlier report or bundle, add
--checkpoint <file> to show that nothing before it has been changed or removed.


Verify it without Hazroom
-------------------------

1. checkpoint.txt is a C2SP signed note (c2sp.org/signed-note) holding a C2SP
   checkpoint (c2sp.org/tlog-checkpoint). Check its Ed25519 signature with the
   key. Its lines are hazroom/study/<study id>, the number of events, and the
   root hash in base64.

2. Each line of events.jsonl is RFC 8785 JSON. Check that "sequence" counts up
   from 1 to that number, and that "payloadHash" is the SHA-256, in hex, of the
   RFC 8785 form of "payload".

3. Remove "payload" from each event. The RFC 8785 form of the rest is one leaf
   of an RFC 9162 tree. Check that the tree's hash equals the root hash.

4. The last event of each photo and drawing has its hash in
   payload.record.sha256. Check that files/ has a file with that hash, unless
   payload.record.redactReason is set, and has no other files.


What a successful check shows
-----------------------------

The holder of the key signed exactly this history, and nothing in it has changed
since. It does not show that an entry was true when it was made, or that no later
events exist. An event with the action discrepancy.reported means that a device
found part of an earlier signed history lost or replaced.
`;
