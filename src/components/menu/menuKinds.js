import { formatCourseCaption, formatOptionCaption } from '../../presenters/menuCaptions';

/** What differs between the screens for courses and for options, by collection name. */
export const MENU_KINDS = {
  courses: {
    noun: 'course',
    editorRoute: 'CourseEditor',
    emptyMessage: 'No courses yet. Add one to start logging treatments.',
    formatCaption: formatCourseCaption,
  },
  options: {
    noun: 'option',
    editorRoute: 'OptionEditor',
    emptyMessage: 'No options yet. Add the extras that customers can order.',
    formatCaption: formatOptionCaption,
  },
};
