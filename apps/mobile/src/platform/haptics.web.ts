export const haptics = { send: (): void => undefined, longPress: (): void => undefined };
