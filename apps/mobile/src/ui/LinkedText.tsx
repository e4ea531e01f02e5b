import { tokenize } from "linkifyjs";
import type { ComponentProps, ReactElement } from "react";
import { Linking, StyleSheet } from "react-native";
import { Text } from "./Text";

const MAY_HOLD_ADDRESS = /[.:]\S/;
const OPENABLE = /^(https?|mailto):/i;

/** Plain text whose web and mail addresses can be tapped. */
export function LinkedText({ text, ...props }: { text: string } & ComponentProps<typeof Text>): ReactElement {
  if (!MAY_HOLD_ADDRESS.test(text)) return <Text {...props}>{text}</Text>;
  return (
    <Text {...props}>
      {tokenize(text).map((token) => {
        const href = token.toHref("https");
        if (!token.isLink || !OPENABLE.test(href)) return token.v;
        return (
          <Text
            key={token.startIndex()}
            role="link"
            variant={props.variant}
            color="accentText"
            style={styles.link}
            onPress={() => void Linking.openURL(href).catch(console.warn)}
          >
            {token.v}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
