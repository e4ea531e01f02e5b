export const meetingServerEvents = [] as const;
export const meetingClientEvents = [] as const;
