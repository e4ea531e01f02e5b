import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { messageOf, Refusal } from "@partners/client/errors";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useController,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import type * as z from "zod";
import { Banner } from "./Banner";
import { useDialogs } from "./Dialogs";
import { TextField, type TextFieldProps } from "./TextField";

interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  /** Validates, then saves. A refusal's messages land on their fields, and any other failure in `FormError`. */
  submit: () => void;
  busy: boolean;
  dirty: boolean;
}

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  save: (values: Output) => unknown,
): SchemaForm<Input, Output> {
  "use no memo"; // The form object keeps its identity while its state changes.
  const form = useForm<Input, unknown, Output>({ resolver: standardSchemaResolver(schema), defaultValues });
  const isField = (name: string): name is Path<Input> => name in form.getValues();
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const fields = Object.entries(error instanceof Refusal ? error.fields : {});
      for (const [name, message] of fields) if (isField(name)) form.setError(name, { message });
      if (!fields.some(([name]) => isField(name))) form.setError("root", { message: messageOf(error) });
    }
  });
  const { isSubmitting: busy, isDirty: dirty } = form.formState;
  return { ...form, submit: () => (busy ? undefined : void submit()), busy, dirty };
}

/** Asks before the screen closes while it holds text that is not saved. */
export function useDiscardGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: "Discard your changes?",
      message: "What you typed has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      danger: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}

/** Makes a refusal with this status an error of one field. Any other failure stays as it is. */
export function refusalAt(error: unknown, status: number, field: string, wording?: string): unknown {
  if (!(error instanceof Refusal) || error.status !== status) return error;
  const { code, message } = error;
  return new Refusal(status, { code, message, fields: { [field]: wording ?? message } });
}

interface ControlProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Input, Output> & TextFieldProps & { name: Path<Input> }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormError<Input extends FieldValues, Output>({
  control,
}: ControlProps<Input, Output>): ReactElement | null {
  "use no memo";
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
