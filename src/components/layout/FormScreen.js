import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ScreenFormProvider from '../forms/ScreenFormProvider';
import Screen from './Screen';
import TitleHeader from './TitleHeader';

/** `screenForm` is the result of useScreenForm. `deleteAction` is `{ label, onPress }`. */
export default function FormScreen({
  screenForm,
  title,
  subtitle,
  deleteAction,
  saveLabel = 'Save',
  footer = <Button label={saveLabel} onPress={screenForm.submitForm} />,
  scrollResetKey,
  children,
}) {
  const action = deleteAction && (
    <IconButton icon="trash-outline" color="onPrimary" {...deleteAction} />
  );
  return (
    <ScreenFormProvider screenForm={screenForm}>
      <Screen
        header={<TitleHeader title={title} subtitle={subtitle} exit="close" action={action} />}
        footer={footer}
        scrollResetKey={scrollResetKey}
      >
        {children}
      </Screen>
    </ScreenFormProvider>
  );
}
