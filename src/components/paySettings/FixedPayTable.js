import { useWatch } from 'react-hook-form';

import { useAppData } from '../../hooks/useAppStore';
import { findById } from '../../utils/arrays';
import Caption from '../common/Caption';
import PayByTypeButton from '../menu/PayByTypeButton';
import FixedPayRow from './FixedPayRow';
import { areRatesUsed } from './payDraftSchema';
import RemainingRates from './RemainingRates';

export default function FixedPayTable() {
  const { courses } = useAppData();
  const [rows, isPayByType, rules] = useWatch({ name: ['fixedPayRows', 'isPayByType', 'rules'] });
  const paths = rows.map((_, index) => `fixedPayRows.${index}.fixedPayYen`);
  return (
    <>
      {rows.map(({ courseId }, index) => (
        <FixedPayRow
          key={courseId}
          course={findById(courses, courseId)}
          path={paths[index]}
          isPayByType={isPayByType}
        />
      ))}
      {rows.length > 0 ? (
        <PayByTypeButton paths={paths} />
      ) : (
        <Caption>No courses yet. Add them under Courses, then enter what each one pays.</Caption>
      )}
      {areRatesUsed({ payScheme: 'fixed', rules }) && <RemainingRates />}
    </>
  );
}
