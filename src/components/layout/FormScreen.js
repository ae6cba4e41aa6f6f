import FormHeader from '../forms/FormHeader';
import SaveButton from '../forms/SaveButton';
import ScreenFormProvider from '../forms/ScreenFormProvider';
import Screen from './Screen';

/** `screenForm` is the result of useScreenForm. Other props go to FormHeader. */
export default function FormScreen({
  screenForm,
  saveLabel,
  footer = <SaveButton label={saveLabel} />,
  children,
  ...headerProps
}) {
  return (
    <ScreenFormProvider screenForm={screenForm}>
      <Screen header={<FormHeader {...headerProps} />} footer={footer}>
        {children}
      </Screen>
    </ScreenFormProvider>
  );
}
