import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { radius, size, space, themedStyles, useColors } from "../theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {hideLabel ? null : (
        <Text aria-hidden variant="secondary" color="secondary" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          {...input}
          secureTextEntry={input.secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
        />
        {input.secureTextEntry ? (
          <IconButton
            icon={revealed ? "eye-off" : "eye"}
            label={revealed ? "Hide what you typed" : "Show what you typed"}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        ) : null}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="secondary" color="errorText">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchProps): ReactElement {
  const styles = useStyles();
  return (
    <TextField
      hideLabel
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.searchIcon}>
          <Icon name="search" size={18} />
        </View>
      }
      trailing={value ? <IconButton icon="x" label="Clear" color="muted" onPress={() => onChangeText("")} /> : null}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  label: { fontWeight: "600" },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.errorText, boxShadow: `0 0 0 1px ${colors.errorText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch + 2,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, textAlignVertical: "top" },
  searchIcon: { paddingLeft: space.md },
}));
