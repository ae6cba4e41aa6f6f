import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import AppText from '../../components/common/AppText';
import ChoiceField from '../../components/forms/ChoiceField';
import ExampleFooter from '../../components/forms/ExampleFooter';
import TextField from '../../components/forms/TextField';
import FormScreen from '../../components/layout/FormScreen';
import { SALON_RULE_FORMS } from '../../components/salonRules/salonRuleForms';
import { useSalonRuleContext } from '../../components/salonRules/useSalonRuleContext';
import { usePaySettingsSave } from '../../components/workplace/usePaySettingsSave';
import { useWorkplace } from '../../hooks/useAppStore';
import { useScreenForm } from '../../hooks/useScreenForm';

export default function SalonRuleEditorScreen({ navigation, route }) {
  const { workplaceId, ruleName } = route.params;
  const workplace = useWorkplace(workplaceId);
  const context = useSalonRuleContext(workplaceId);
  const saveFields = usePaySettingsSave(workplaceId);
  const rule = SALON_RULE_FORMS[ruleName];
  const fields = rule.listFields(context.terms);
  const fieldsSchema = z.object(
    Object.fromEntries(fields.map((field) => [field.name, field.schema])),
  );
  const schema = rule.checkValues ? fieldsSchema.superRefine(rule.checkValues) : fieldsSchema;

  const screenForm = useScreenForm({
    getSchema: () => schema,
    getDefaultValues: () =>
      Object.fromEntries(
        fields.map(({ name, toFormValue }) => [name, toFormValue(context.terms[name])]),
      ),
    async onSave(values) {
      await saveFields(values);
      navigation.goBack();
    },
  });
  const { data: parsedValues } = schema.safeParse(useWatch({ control: screenForm.form.control }));
  const example =
    parsedValues &&
    rule.formatExample({ ...context, terms: { ...context.terms, ...parsedValues } });

  return (
    <FormScreen
      screenForm={screenForm}
      title={rule.title}
      subtitle={workplace.name}
      footer={<ExampleFooter example={example} saveLabel="Save" onSave={screenForm.submitForm} />}
    >
      <AppText color="muted">{rule.description}</AppText>
      {fields.map(({ name, props }) =>
        props.choices ? (
          <ChoiceField key={name} name={name} {...props} />
        ) : (
          <TextField key={name} name={name} {...props} />
        ),
      )}
    </FormScreen>
  );
}
