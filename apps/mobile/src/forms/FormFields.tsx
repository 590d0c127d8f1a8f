import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { TextInputProps } from "react-native";
import { FieldRow } from "../ui/FieldRow";
import { Input, type InputProps } from "../ui/Input";
import { TextField, type TextFieldProps } from "../ui/TextField";

interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useTextController<Values extends FieldValues, Output>({
  control,
  name,
}: ControlledProps<Values, Output>): InputProps & {
  error: string | undefined;
} {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value ?? "",
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

/** An outlined text field of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> & TextFieldProps): ReactNode {
  return <TextField {...useTextController({ control, name })} {...props} />;
}

/** A text field of a form, as a row of a ListGroup. */
export function FormTextRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...props
}: ControlledProps<Values, Output> &
  InputProps & { label: string }): ReactNode {
  const { error, ...inputProps } = useTextController({ control, name });
  return (
    <FieldRow label={label} error={error}>
      <Input aria-label={label} {...inputProps} {...props} />
    </FieldRow>
  );
}

/** The props that make a field's return key move to the field `nextName`. */
export function getNextFieldProps<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  nextName: FieldPath<Values>,
): TextInputProps {
  return {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
