import type { User } from "@partners/contracts/accounts";
import type { users } from "./schema";

export type UserRow = typeof users.$inferSelect;

export const userView = (user: UserRow): User => ({
  id: user.id,
  authUid: user.authUid,
  email: user.email,
  createdAt: user.createdAt.toISOString(),
});
