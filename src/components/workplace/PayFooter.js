import { useWatch } from 'react-hook-form';

import { getCurrentPayTerms } from '../../domain/pay/payTerms';
import { calculateExample, getExampleCourse } from '../../domain/reports/payExample';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import ExampleFooter from '../forms/ExampleFooter';
import { createPayFormSchema } from './workplaceFormSchemas';

/** Shows what the rates in the form would pay, above the Save button. */
export default function PayFooter({ workplaceId, onSave }) {
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  const values = useWatch();
  const { data: fields } = createPayFormSchema(values).safeParse(values);

  function formatExample() {
    const course = getExampleCourse(appData, workplaceId);
    const payTerms = { ...getCurrentPayTerms(appData, workplaceId), ...fields };
    const { commissionYen } = calculateExample(course, payTerms, { customerType: 'nominated' });
    return `A nominated ${course.name} pays ${formatYen(commissionYen)}`;
  }

  return (
    <ExampleFooter example={fields && formatExample()} saveLabel="Save changes" onSave={onSave} />
  );
}
