import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

/** Sets field `name` to each new `suggestedValue`, for as long as it holds the previous one. */
export function useSuggestedValue(name, suggestedValue) {
  const { clearErrors, getValues, setValue } = useFormContext();
  const appliedValueRef = useRef(suggestedValue);

  useEffect(() => {
    const value = getValues(name);
    if (value !== appliedValueRef.current || value === suggestedValue) return;
    appliedValueRef.current = suggestedValue;
    setValue(name, suggestedValue);
    clearErrors(name);
  }, [name, suggestedValue, clearErrors, getValues, setValue]);
}
