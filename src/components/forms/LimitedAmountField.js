import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import TextField from './TextField';

/** A yen TextField whose limit depends on other fields, so that their edits can resolve its error. */
export default function LimitedAmountField({ name, ...props }) {
  const { getFieldState, subscribe, trigger } = useFormContext();

  useEffect(() => {
    function revalidateField(event) {
      const isOtherFieldEdited = event.type === 'change' && event.name !== name;
      if (isOtherFieldEdited && getFieldState(name).invalid) trigger(name);
    }
    return subscribe({ formState: { values: true }, callback: revalidateField });
  }, [name, getFieldState, subscribe, trigger]);

  return <TextField name={name} unit="yen" placeholder="0" {...props} />;
}
