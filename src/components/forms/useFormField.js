import { useController, useFormContext } from 'react-hook-form';

/** Binds a control to field `name` of the enclosing form. A change clears the field's error. */
export function useFormField(name) {
  const { clearErrors, getFieldState } = useFormContext();
  const { field, fieldState } = useController({ name });

  function setValue(value) {
    field.onChange(value);
    if (fieldState.error) clearErrors(name);
  }

  /** A field that still has its initial value is validated only on Save. */
  function validateField() {
    if (getFieldState(name).isDirty) field.onBlur();
  }

  return {
    value: field.value,
    setValue,
    errorMessage: fieldState.error?.message,
    validateField,
    attachInput: field.ref,
  };
}
