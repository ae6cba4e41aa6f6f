import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import DisclosureButton from '../common/DisclosureButton';

/**
 * Optional fields, which stay behind a button unless one of `fieldNames` has a value. They do not
 * close again, since that could hide a value or its error.
 */
export default function MoreFields({ title, fieldNames, children }) {
  const { getValues } = useFormContext();
  const [isExpanded, setIsExpanded] = useState(getValues(fieldNames).some(Boolean));

  if (isExpanded) return children;
  return (
    <DisclosureButton
      variant="text"
      title={title}
      isOpen={false}
      onPress={() => setIsExpanded(true)}
    />
  );
}
