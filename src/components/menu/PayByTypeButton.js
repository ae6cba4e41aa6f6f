import { useFormContext } from 'react-hook-form';

import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import Button from '../common/Button';
import { useFormField } from '../forms/useFormField';
import { copyWalkInPay } from './fixedPayValues';

/** Switches the form's `isPayByType`. `paths` name its fixed pay values. */
export default function PayByTypeButton({ paths }) {
  const { tw } = useTheme();
  const { blockTouches } = useOverlays();
  const { clearErrors, getValues, setValue } = useFormContext();
  const { value: isPayByType, setValue: setIsPayByType } = useFormField('isPayByType');

  function togglePayByType() {
    blockTouches();
    paths.forEach((path) => setValue(path, copyWalkInPay(getValues(path))));
    clearErrors(paths);
    setIsPayByType(!isPayByType);
  }

  return (
    <Button
      variant="text"
      label={isPayByType ? 'Same pay for every customer' : 'Pay differs by customer type'}
      style={tw`-my-2 self-start px-0`}
      onPress={togglePayByType}
    />
  );
}
