import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { drawnText } from "../platform/drawn-text";
import { tileColors } from "../theme";
import { Text } from "./Text";

function initials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  // Two Arabic letters would join into a word.
  const count = /[\u0600-\u06ff]/.test(name) ? 1 : 2;
  const letters = (words.length > 0 ? words : [name]).slice(0, count).map((word) => [...splitGraphemes(word)][0]);
  return letters.join("").toUpperCase();
}

function tileColor(name: string): string | undefined {
  const sum = Array.from(name).reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 9973, 0);
  return tileColors[sum % tileColors.length];
}

interface Props {
  name: string;
  url?: string | null;
  size?: number;
}

/** A card's photo or a company's logo, over its initials while the picture is missing. */
export function Avatar({ name, url, size = 40 }: Props): ReactElement {
  const tile = { width: size, height: size, borderRadius: size * 0.22, backgroundColor: tileColor(name) };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <Text
        bold
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        {...drawnText(initials(name))}
      />
      {/* Kept in memory only, so that leaving a company leaves none of its faces on the disk. */}
      {url ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory"
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" } });
