import IconButton from '../common/IconButton';
import TitleHeader from '../layout/TitleHeader';

/** `deleteAction` is `{ label, onPress }`. Other props go to TitleHeader. */
export default function FormHeader({ deleteAction, ...props }) {
  const action = deleteAction && (
    <IconButton icon="trash-outline" color="onPrimary" {...deleteAction} />
  );
  return <TitleHeader exit="close" action={action} {...props} />;
}
