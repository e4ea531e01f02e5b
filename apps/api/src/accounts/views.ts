import type { Device, User } from "@partners/contracts/accounts";
import type { sessions, users } from "./schema";

export type UserRow = typeof users.$inferSelect;

export const userView = (user: UserRow): User => ({
  id: user.id,
  authUid: user.authUid,
  email: user.email,
  createdAt: user.createdAt.toISOString(),
});

export const deviceView = (session: typeof sessions.$inferSelect, currentId: string): Device => ({
  id: session.id,
  name: session.deviceName,
  current: session.id === currentId,
  signedInAt: session.createdAt.toISOString(),
  lastActiveAt: session.refreshedAt.toISOString(),
});
