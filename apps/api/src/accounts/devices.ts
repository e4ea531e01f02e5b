import type { Device } from "@partners/contracts/accounts";
import type { Page, PageQuery } from "@partners/contracts/common";
import { and, desc, eq, ne, sql, type SQL } from "drizzle-orm";
import { transact } from "../db/work";
import { readCursor, TimeCursor, toPage } from "../http/paging";
import { notFound } from "../http/refusal";
import type { Parts } from "../parts";
import type { Identity } from "../realtime/link";
import { sessions } from "./schema";
import { endSessions } from "./sessions";
import { deviceView } from "./views";

const ownDevices = (userId: string, which: SQL): SQL => sql`${eq(sessions.userId, userId)} and ${which}`;

export const otherDevices = ({ userId, sessionId }: Identity): SQL => ownDevices(userId, ne(sessions.id, sessionId));

export async function listDevices({ db }: Parts, identity: Identity, query: PageQuery): Promise<Page<Device>> {
  const before = readCursor(query.cursor, TimeCursor);
  const rows = await db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, identity.userId),
        before && sql`(${sessions.createdAt}, ${sessions.id}) < (${before[0]}, ${before[1]})`,
      ),
    )
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
    .limit(query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => deviceView(row, identity.sessionId),
  );
}

export async function signOutDevice(parts: Parts, userId: string, deviceId: string): Promise<void> {
  const ended = await transact(parts, (work) => endSessions(work, ownDevices(userId, eq(sessions.id, deviceId))));
  if (ended === 0) throw notFound("Device");
}

export async function signOutOtherDevices(parts: Parts, identity: Identity): Promise<void> {
  await transact(parts, (work) => endSessions(work, otherDevices(identity)));
}
