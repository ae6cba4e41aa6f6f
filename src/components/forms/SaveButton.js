import { useContext } from 'react';

import Button from '../common/Button';
import { ScreenFormContext } from './ScreenFormProvider';

/** Submits the enclosing form. Props go to Button. */
export default function SaveButton({ label = 'Save', ...props }) {
  const { submitForm } = useContext(ScreenFormContext);
  return <Button label={label} onPress={submitForm} {...props} />;
}
