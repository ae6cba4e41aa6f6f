import { TEMPLATE_ICONS } from '../constants/icons';
import { joinCaption } from '../utils/formatText';
import { PAY_METHOD_LABELS } from './labels';

/** '50%', or '50–60%' when the rate depends on the customer type. */
export function formatRateRange({ rateFreePct, rateNominatedPct, rateRegularPct }) {
  const minPct = Math.min(rateFreePct, rateNominatedPct, rateRegularPct);
  const maxPct = Math.max(rateFreePct, rateNominatedPct, rateRegularPct);
  return minPct === maxPct ? `${minPct}%` : `${minPct}–${maxPct}%`;
}

/** Returns the ListRow props that present a workplace. */
export function getWorkplaceRowProps(workplace, formatYen) {
  const rateText =
    workplace.payMethod === 'hourly'
      ? formatYen(workplace.hourlyRateYen)
      : formatRateRange(workplace);
  return {
    icon: TEMPLATE_ICONS[workplace.template],
    title: workplace.name,
    caption: joinCaption(PAY_METHOD_LABELS[workplace.payMethod], rateText),
    ...(workplace.archived && { tone: 'neutral', badge: { label: 'Archived', tone: 'neutral' } }),
  };
}
