export function ChatsTab(_props: { companyId: string }): null {
  return null;
}
