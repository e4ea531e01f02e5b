export function PendingInvitations(): null {
  return null;
}
