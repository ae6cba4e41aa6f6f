import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useTruncatedList } from '../../hooks/useTruncatedList';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatCourseCaption } from '../../presenters/menuCaptions';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import ChoiceField from '../forms/ChoiceField';

const COLLAPSED_COURSE_COUNT = 6;
const MAX_HALF_WIDTH_NAME_LENGTH = 16;

export default function CourseField({ workplaceId, courses }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const { setValue } = useFormContext();
  const courseId = useWatch({ name: 'courseId' });
  const { visibleItems, isTruncated, showAll } = useTruncatedList(courses, COLLAPSED_COURSE_COUNT, [
    courseId,
  ]);

  // Selects the course that the user has just added to an empty menu.
  const [wasMenuEmpty] = useState(courses.length === 0);
  const addedCourseId = wasMenuEmpty ? courses[0]?.id : undefined;
  useEffect(() => {
    if (addedCourseId) setValue('courseId', addedCourseId, { shouldValidate: true });
  }, [addedCourseId, setValue]);

  const hasLongName = courses.some((course) => course.name.length > MAX_HALF_WIDTH_NAME_LENGTH);
  const choices = visibleItems.map((course) => ({
    value: course.id,
    title: course.name,
    caption: formatCourseCaption(course, formatYen),
  }));

  return (
    <ChoiceField name="courseId" label="Course" choices={choices} columnCount={hasLongName ? 1 : 2}>
      {isTruncated && (
        <Button variant="text" label={`Show all ${courses.length} courses`} onPress={showAll} />
      )}
      {courses.length === 0 && (
        <ListCard>
          <ListRow
            icon="add"
            title="Add a course"
            caption="This workplace has no courses yet."
            onPress={() => navigation.navigate('CourseEditor', { workplaceId })}
          />
        </ListCard>
      )}
    </ChoiceField>
  );
}
