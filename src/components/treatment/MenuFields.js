import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';

import { getSelectableMenu } from '../../domain/edits/menu';
import { useAppData } from '../../hooks/useAppStore';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import SegmentedField from '../forms/SegmentedField';
import CourseField from './CourseField';
import OptionsField from './OptionsField';

const CUSTOMER_TYPE_CAPTIONS = { free: 'フリー', nominated: '指名', regular: '本指名' };

/** The course, the customer type and the options, from the menu of the form's workplace. */
export default function MenuFields({ storedTreatment }) {
  const workplaceId = useWatch({ name: 'workplaceId' });
  const { courses, options } = getSelectableMenu(useAppData(), workplaceId, storedTreatment);
  return (
    <Fragment key={workplaceId}>
      <CourseField workplaceId={workplaceId} courses={courses} />
      <SegmentedField
        name="customerType"
        label="Customer"
        labels={CUSTOMER_TYPE_LABELS}
        captions={CUSTOMER_TYPE_CAPTIONS}
      />
      {options.length > 0 && <OptionsField options={options} />}
    </Fragment>
  );
}
