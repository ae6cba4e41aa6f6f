// A form holds a course's fixed pay as one text for each customer type. While the pay does not differ by
// customer type, it shows only the walk-in's, which stands for all three.
import { z } from 'zod';

import { CUSTOMER_TYPES } from '../../domain/document/enums';
import { toInputText } from '../../utils/formatText';
import { yenInput } from '../forms/inputSchemas';

function mapCustomerTypes(getValue) {
  return Object.fromEntries(
    CUSTOMER_TYPES.map((customerType) => [customerType, getValue(customerType)]),
  );
}

/** `fixedPayYen` may be absent. */
export function toFixedPayTexts(fixedPayYen) {
  return mapCustomerTypes((customerType) => toInputText(fixedPayYen?.[customerType]));
}

export function copyWalkInPay({ free }) {
  return mapCustomerTypes(() => free);
}

const payByTypeInput = z.object(mapCustomerTypes(() => yenInput));
const uniformPayInput = z.object({ free: yenInput }).transform(copyWalkInPay);

export function getFixedPayInput(isPayByType) {
  return isPayByType ? payByTypeInput : uniformPayInput;
}
