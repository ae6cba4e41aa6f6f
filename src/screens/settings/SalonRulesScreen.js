import { useFormState } from 'react-hook-form';

import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Icon from '../../components/common/Icon';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import Section from '../../components/common/Section';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import { getRuleValues } from '../../components/paySettings/ruleValues';
import {
  useDraftWorkplace,
  useExampleContext,
  usePayDraft,
} from '../../components/paySettings/usePayDraft';
import { isSettingOn, SALON_RULES } from '../../presenters/paySettings/settings';

const RULE_NAMES = Object.keys(SALON_RULES);
const UNSAVED_BADGE = { label: 'Not saved', tone: 'warning' };

export default function SalonRulesScreen({ navigation }) {
  const workplace = useDraftWorkplace();
  const { form, submitForm } = usePayDraft();
  const { isDirty } = useFormState();
  const context = useExampleContext();
  const storedValues = getRuleValues(workplace);
  const isOn = (ruleName) => isSettingOn(SALON_RULES[ruleName], context);
  const activeRuleNames = RULE_NAMES.filter(isOn);
  const inactiveRuleNames = RULE_NAMES.filter((ruleName) => !isOn(ruleName));

  async function saveDraft() {
    // Only the Pay tab can hold an invalid input.
    if (!(await form.trigger())) navigation.goBack();
    await submitForm();
  }

  function renderRule(ruleName) {
    const { icon, label, summary, fields, formatValue } = SALON_RULES[ruleName];
    const isEdited = fields.some(({ name }) => context.terms[name] !== storedValues[name]);
    return (
      <ListRow
        key={ruleName}
        icon={icon}
        title={label}
        badge={isEdited ? UNSAVED_BADGE : undefined}
        caption={formatValue(context) ?? summary}
        {...(!isOn(ruleName) && { tone: 'neutral', trailing: <Icon name="add" size={22} /> })}
        onPress={() => navigation.navigate('SalonRuleEditor', { ruleName })}
      />
    );
  }

  return (
    <Screen
      header={<TitleHeader title="More salon rules" subtitle={workplace.name} />}
      footer={isDirty && <Button label="Save changes" onPress={saveDraft} />}
    >
      {activeRuleNames.length > 0 ? (
        <Section title="Your salon’s rules">
          <ListCard>{activeRuleNames.map(renderRule)}</ListCard>
        </Section>
      ) : (
        <AppText color="muted">No rule is on. Add only what your salon does.</AppText>
      )}
      {inactiveRuleNames.length > 0 && (
        <Section title="Add a rule">
          <ListCard>{inactiveRuleNames.map(renderRule)}</ListCard>
        </Section>
      )}
    </Screen>
  );
}
