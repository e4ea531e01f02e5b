import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

const impact = (style: ImpactFeedbackStyle): void => void impactAsync(style).catch(() => undefined);

export const haptics = {
  send: (): void => impact(ImpactFeedbackStyle.Light),
  longPress: (): void => impact(ImpactFeedbackStyle.Heavy),
};
