export function PostsTab(_props: { companyId: string }): null {
  return null;
}
