import { formatCount } from '../../utils/formatText';

/** Returns the name of a single option, the count of several, or undefined for none. */
export function formatOptionSummary(options) {
  return options.length > 1 ? formatCount(options.length, 'option') : options[0]?.name;
}
