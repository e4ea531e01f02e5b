export function MeetingsTab(_props: { companyId: string }): null {
  return null;
}
