export const postServerEvents = [] as const;
