import { formatPayExample } from '../../presenters/paySettings/payTabText';
import ExampleFooter from '../forms/ExampleFooter';
import { useExampleContext, usePayDraft } from './usePayDraft';

/** Shows what the draft would pay, above the Save button. */
export default function PayFooter() {
  const { submitForm } = usePayDraft();
  const context = useExampleContext();
  const example = context.isComplete ? formatPayExample(context) : undefined;
  return <ExampleFooter example={example} saveLabel="Save changes" onSave={submitForm} />;
}
