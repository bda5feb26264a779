import type {ReactElement} from 'react';
import {useController, type Control, type FieldError, type FieldPath, type FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from '@/components/blocks/TextField/TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'text'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  getErrorMessage: (error: FieldError) => string;
}

/** A `TextField` that is bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  getErrorMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      text={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error && getErrorMessage(fieldState.error)}
      {...fieldProps}
    />
  );
}
