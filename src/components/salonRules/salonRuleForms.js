// A rule's form is `{ icon, title, description, listFields(terms), formatValue(context),
// formatExample(context) }`, and optionally `isAvailable(terms)` and `checkValues`, a zod
// refinement across its fields. `context` is the result of useSalonRuleContext.
import { DAY_RULE_FORMS } from './dayRuleForms';
import { TREATMENT_RULE_FORMS } from './treatmentRuleForms';

export const SALON_RULE_FORMS = { ...DAY_RULE_FORMS, ...TREATMENT_RULE_FORMS };

export const SALON_RULE_SECTIONS = [
  { title: 'Each day', ruleNames: Object.keys(DAY_RULE_FORMS) },
  { title: 'Each treatment', ruleNames: Object.keys(TREATMENT_RULE_FORMS) },
];
