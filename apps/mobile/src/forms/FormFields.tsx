import { useRef, type ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  type UseFormReturn,
} from "react-hook-form";
import {
  Pressable,
  StyleSheet,
  type TextInput,
  type TextInputProps,
} from "react-native";
import { FieldRow } from "../ui/FieldRow";
import { Input, type InputProps } from "../ui/Input";
import { TextField, type TextFieldProps } from "../ui/TextField";
import { spacing } from "../ui/tokens";

interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useTextController<Values extends FieldValues, Output>({
  control,
  name,
}: ControlledProps<Values, Output>): TextInputProps & {
  ref: RefCallBack;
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

/** A text field of a form, as a row of a ListGroup. A press anywhere in the row focuses it. */
export function FormTextRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...props
}: ControlledProps<Values, Output> &
  InputProps & { label: string }): ReactNode {
  const { ref, error, ...inputProps } = useTextController({ control, name });
  const inputRef = useRef<TextInput>(null);
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={() => inputRef.current?.focus()}
    >
      <FieldRow label={label} error={error}>
        <Input
          ref={(input) => {
            inputRef.current = input;
            ref(input);
          }}
          aria-label={label}
          style={styles.rowInput}
          {...inputProps}
          {...props}
        />
      </FieldRow>
    </Pressable>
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

const styles = StyleSheet.create({
  rowInput: { paddingVertical: spacing.md },
});
