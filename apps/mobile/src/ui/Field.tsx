import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "./labels";
import { Row } from "./layout";
import { Text } from "./Text";

export interface FieldProps {
  /** For the eye. The controls carry their own for screen readers. */
  label?: string;
  hint?: string;
  error?: string | null;
}

/** A form's label, control, and hint or error. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {label ? (
        <Text aria-hidden variant="secondary" color="secondary" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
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

interface ChoiceProps<Id> extends FieldProps {
  label: string;
  choices: readonly { id: Id; name: string }[];
  value: Id | undefined;
  onChange: (id: Id) => void;
}

/** One of a few, as chips. */
export function ChoiceField<Id extends string>({ choices, value, onChange, ...field }: ChoiceProps<Id>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label} style={styles.chips}>
        {choices.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === value} onPress={() => id === value || onChange(id)} />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, label: { fontWeight: "600" }, chips: { paddingVertical: 2 } });
