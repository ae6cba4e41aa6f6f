import { useFormContext, useWatch } from 'react-hook-form';

import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import ExampleFooter from '../../components/forms/ExampleFooter';
import FormScreen from '../../components/layout/FormScreen';
import RuleField from '../../components/paySettings/RuleField';
import {
  createRuleFormSchema,
  getOffValues,
  toRuleFormValues,
} from '../../components/paySettings/ruleValues';
import { useDraftWorkplace, useExampleContext } from '../../components/paySettings/usePayDraft';
import { useScreenForm } from '../../hooks/useScreenForm';
import { filterUsed, isSettingOn, SALON_RULES } from '../../presenters/paySettings/settings';

/** Takes `{ ruleName }`. Done puts the rule into the pay draft, and stores nothing. */
export default function SalonRuleEditorScreen({ navigation, route }) {
  const rule = SALON_RULES[route.params.ruleName];
  const workplace = useDraftWorkplace();
  const draftForm = useFormContext();
  const context = useExampleContext();
  const fields = filterUsed(rule.fields, context.terms);
  const schema = createRuleFormSchema(fields);
  const mergeValues = (values) => ({ ...context, terms: { ...context.terms, ...values } });

  function updateDraft(values) {
    const rules = { ...draftForm.getValues('rules'), ...values };
    draftForm.setValue('rules', rules, { shouldDirty: true });
  }

  const screenForm = useScreenForm({
    getSchema: () => schema,
    getDefaultValues: () => toRuleFormValues(fields, context.terms),
    onSave(values) {
      // A rule that is off keeps no value, so that a hidden field cannot pay later.
      updateDraft(isSettingOn(rule, mergeValues(values)) ? values : getOffValues(rule));
      navigation.goBack();
    },
  });

  function turnRuleOff() {
    updateDraft(getOffValues(rule));
    screenForm.exitForm();
  }

  const { data: parsedValues } = schema.safeParse(useWatch({ control: screenForm.form.control }));
  const example = parsedValues && rule.formatExample(mergeValues(parsedValues));

  return (
    <FormScreen
      screenForm={screenForm}
      title={rule.label}
      subtitle={workplace.name}
      footer={<ExampleFooter example={example} saveLabel="Done" onSave={screenForm.submitForm} />}
    >
      <AppText color="muted">{`${rule.summary}. ${rule.description}`}</AppText>
      {fields.map((field) => (
        <RuleField key={field.name} field={field} />
      ))}
      {isSettingOn(rule, context) && (
        <Button variant="dangerText" label="Turn this rule off" onPress={turnRuleOff} />
      )}
    </FormScreen>
  );
}
