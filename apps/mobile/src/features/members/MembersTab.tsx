export function MembersTab(_props: { companyId: string }): null {
  return null;
}
