import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { radius, size, space, themedStyles, typeScale, useColors } from "../theme";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export interface TextFieldProps extends TextInputProps, FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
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
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && (focused ? styles.invalidFocused : styles.invalid),
        ]}
      >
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
    </Field>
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
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.errorText },
  invalidFocused: { borderColor: colors.errorText, boxShadow: `0 0 0 1px ${colors.errorText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch + 2,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    fontSize: typeScale.row.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, textAlignVertical: "top" },
  searchIcon: { paddingLeft: space.md },
}));
