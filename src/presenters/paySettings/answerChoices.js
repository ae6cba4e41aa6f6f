import { formatDayAndMonth, formatMonthName } from '../../utils/formatDate';
import { formatInteger } from '../../utils/formatText';

const SUBJECT_PHRASES = { tiers: 'Steps change', withholding: 'Tax withheld changes' };

function formatStart({ startDate, earlierStarts, coversEarlierDates }, today) {
  const dateText = startDate === today ? 'today' : formatDayAndMonth(startDate);
  return [
    `From ${dateText}${coversEarlierDates ? ', and for any earlier day that you add' : ''}.`,
    ...earlierStarts.map(
      (start) => `${SUBJECT_PHRASES[start.subject]} from ${formatDayAndMonth(start.startDate)}.`,
    ),
  ].join(' ');
}

function formatKeptTreatments({ treatmentCount, no }) {
  if (treatmentCount === 0) return null;
  // Withholding and today's day rules can change take-home while every commission stays.
  const noun = no.monthChanges.length > 0 ? 'commission' : 'pay';
  return treatmentCount === 1
    ? `The treatment you logged keeps its ${noun}.`
    : `The ${formatInteger(treatmentCount)} treatments you logged keep their ${noun}.`;
}

function formatMonthChanges({ monthChanges }, formatYen) {
  const formatChange = ({ period, beforeYen, afterYen }) =>
    `${formatMonthName(period)}’s take-home ${afterYen > beforeYen ? 'rises' : 'falls'} by ${formatYen(Math.abs(afterYen - beforeYen))}.`;
  return monthChanges.map(formatChange).join(' ');
}

/** Returns the dialog choices 'no' and 'yes' for a result of previewPaySettings. */
export function listAnswerChoices(preview, formatYen) {
  const { today, no, yes } = preview;
  const noSentences = [
    formatStart(no, today),
    formatKeptTreatments(preview),
    formatMonthChanges(no, formatYen),
  ];
  const yesSentences = [
    formatStart(yes, today),
    formatMonthChanges(yes, formatYen) || 'Your take-home so far stays the same.',
  ];
  return [
    {
      value: 'no',
      title: 'No',
      amountYen: no.takeHomeYen,
      caption: noSentences.filter(Boolean).join(' '),
    },
    { value: 'yes', title: 'Yes', amountYen: yes.takeHomeYen, caption: yesSentences.join(' ') },
  ];
}
