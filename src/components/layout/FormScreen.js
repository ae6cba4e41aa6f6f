import FormHeader from '../forms/FormHeader';
import SaveButton from '../forms/SaveButton';
import ScreenFormProvider from '../forms/ScreenFormProvider';
import Screen from './Screen';

/** `screenForm` is the result of useScreenForm. Without a `header`, other props go to FormHeader. */
export default function FormScreen({
  screenForm,
  header,
  saveLabel,
  footer = <SaveButton label={saveLabel} />,
  children,
  ...headerProps
}) {
  return (
    <ScreenFormProvider screenForm={screenForm}>
      <Screen header={header ?? <FormHeader {...headerProps} />} footer={footer}>
        {children}
      </Screen>
    </ScreenFormProvider>
  );
}
