import AppText from '../../components/common/AppText';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import Section from '../../components/common/Section';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import { SALON_RULE_FORMS, SALON_RULE_SECTIONS } from '../../components/salonRules/salonRuleForms';
import { useSalonRuleContext } from '../../components/salonRules/useSalonRuleContext';
import { useWorkplace } from '../../hooks/useAppStore';

export default function SalonRulesScreen({ navigation, route }) {
  const { workplaceId } = route.params;
  const workplace = useWorkplace(workplaceId);
  const context = useSalonRuleContext(workplaceId);

  function renderRule(ruleName) {
    const { icon, title, formatValue, isAvailable } = SALON_RULE_FORMS[ruleName];
    if (isAvailable && !isAvailable(context.terms)) return null;
    return (
      <ListRow
        key={ruleName}
        icon={icon}
        title={title}
        caption={formatValue(context)}
        onPress={() => navigation.navigate('SalonRuleEditor', { workplaceId, ruleName })}
      />
    );
  }

  return (
    <Screen header={<TitleHeader title="More salon rules" subtitle={workplace.name} />}>
      <AppText color="muted">
        Set only what your salon does. Fixed pay is set on each course.
      </AppText>
      {SALON_RULE_SECTIONS.map(({ title, ruleNames }) => (
        <Section key={title} title={title}>
          <ListCard>{ruleNames.map(renderRule)}</ListCard>
        </Section>
      ))}
    </Screen>
  );
}
