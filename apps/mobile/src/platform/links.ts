import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

/** Reports each link once, the one that started the app included. */
export function watchLinks(follow: (url: string) => void): () => void {
  const take = (url: string | null): void => {
    clearInitialURL();
    if (url) follow(url);
  };
  take(getLinkingURL());
  const subscription = addEventListener("url", ({ url }) => take(url));
  return () => subscription.remove();
}
