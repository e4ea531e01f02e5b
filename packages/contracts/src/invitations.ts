export const invitationServerEvents = [] as const;
