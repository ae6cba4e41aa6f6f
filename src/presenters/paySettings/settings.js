// The one wording of each pay setting. The rule list, the question after a change and the rate history
// all read it from here.
//
// A setting is `{ label, formatValue(context) }`, and optionally `offText` and `isUsed(terms)`. formatValue
// returns null while the setting is off. `context` is `{ terms, courses, formatYen }`.
//
// A salon rule is a setting with a screen of its own, where the context has an example `course` in place
// of `courses`. It adds `icon`, `summary`, `description`, `formatExample(context)` and `fields`. A field is
// `{ name, kind, label }`, and optionally `isUsed(terms)`, `getError(values)` and props of its control.
import { formatYen as formatVisibleYen } from '../../utils/formatYen';
import {
  BASIC_SETTINGS,
  createFixedPaySetting,
  PAY_SCHEME_SETTING,
  RATE_SETTINGS,
} from './basicSettings';
import { DAY_RULES } from './dayRules';
import { TREATMENT_RULES } from './treatmentRules';

export const SALON_RULES = { ...DAY_RULES, ...TREATMENT_RULES };

export function isSettingOn(setting, context) {
  return setting.formatValue(context) !== null;
}

function isUsed(item, terms) {
  return !item.isUsed || item.isUsed(terms);
}

/** Returns the settings, or a rule's fields, that have an effect under `terms`. */
export function filterUsed(items, terms) {
  return items.filter((item) => isUsed(item, terms));
}

function formatSetting(setting, context) {
  return setting.formatValue(context) ?? setting.offText ?? 'Off';
}

function createContext(appData, terms, formatYen) {
  const courses = appData.courses.filter((course) => course.workplaceId === terms.workplaceId);
  return { terms, courses, formatYen };
}

function listSettings({ terms, courses }) {
  const settings = [
    PAY_SCHEME_SETTING,
    ...courses.map(createFixedPaySetting),
    ...RATE_SETTINGS,
    ...Object.values(BASIC_SETTINGS),
    ...Object.values(SALON_RULES),
  ];
  return filterUsed(settings, terms);
}

function createLine(setting, context) {
  return { label: setting.label, text: formatSetting(setting, context) };
}

/** Returns `{ label, text }` for each setting that is on under `terms`. */
export function listSettingLines(appData, terms, formatYen) {
  const context = createContext(appData, terms, formatYen);
  return listSettings(context)
    .filter((setting) => isSettingOn(setting, context))
    .map((setting) => createLine(setting, context));
}

/** Hidden amounts all read the same, so this compares visible ones. */
function isSettingEdited(setting, context, previousTerms) {
  const formatUnder = (terms) =>
    formatSetting(setting, { ...context, terms, formatYen: formatVisibleYen });
  return formatUnder(previousTerms) !== formatUnder(context.terms);
}

/**
 * Returns `{ label, previousText, text }` for each setting that differs between two sets of terms. One
 * that comes into use, as the rates do after hourly pay, is listed without a `previousText`.
 */
export function listEditLines(appData, { previousTerms, terms }, formatYen) {
  const context = createContext(appData, terms, formatYen);
  return listSettings(context).flatMap((setting) => {
    const line = createLine(setting, context);
    if (!isUsed(setting, previousTerms)) return isSettingOn(setting, context) ? [line] : [];
    if (!isSettingEdited(setting, context, previousTerms)) return [];
    return [
      { ...line, previousText: formatSetting(setting, { ...context, terms: previousTerms }) },
    ];
  });
}
