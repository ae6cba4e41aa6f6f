import { COLLECTIONS } from '../../domain/document/collections';
import { formatDateWithYear } from '../../utils/formatDate';
import { formatInteger, formatQuantity } from '../../utils/formatText';
import { RECORD_LABELS } from './describeIssue';

const MIN_APPROXIMATE_COUNT = 100;

/** { treatments: 2, payouts: 1 } → '2 treatments, 1 payout' */
export function formatRecordCounts(counts) {
  return Object.entries(counts)
    .map(([name, count]) => formatQuantity(count, RECORD_LABELS[name].toLowerCase()))
    .join(', ');
}

/** ['courses', 'options', 'payouts'] → 'settings, payouts' */
function formatCollectionNames(names) {
  const labels = names.map((name) =>
    COLLECTIONS[name].isDated ? `${RECORD_LABELS[name].toLowerCase()}s` : 'settings',
  );
  return [...new Set(labels)].join(', ');
}

function describeTreatments({ treatments }, { lostCounts }) {
  const sentence = `${formatQuantity(treatments.length, 'treatment')} can be recovered.`;
  if (!lostCounts.treatments) return sentence;
  const prefix = lostCounts.treatments >= MIN_APPROXIMATE_COUNT ? 'About ' : '';
  return `${sentence} ${prefix}${formatInteger(lostCounts.treatments)} cannot.`;
}

function describeUnpricedTreatments({ count, firstDate, lastDate }) {
  const dateText =
    firstDate === lastDate
      ? `on ${formatDateWithYear(firstDate)}`
      : `from ${formatDateWithYear(firstDate)} to ${formatDateWithYear(lastDate)}`;
  return {
    title: 'Left out because the rates are lost',
    caption: `${formatQuantity(count, 'treatment')} ${dateText}. Other rates would give the wrong pay.`,
  };
}

/**
 * Describes a result of recoverDocument that has `damage`. Returns a `message` about treatments, and a
 * `{ title, caption }` in `details` for everything else that is left out or changed.
 */
export function describeDamage({ appData, damage }) {
  const { treatments, ...otherLostCounts } = damage.lostCounts;
  const lostText = formatRecordCounts(otherLostCounts);
  const rebuiltText = formatRecordCounts(damage.rebuiltCounts);
  const truncatedText = formatCollectionNames(damage.truncatedNames);
  const details = [
    damage.unpricedTreatments && describeUnpricedTreatments(damage.unpricedTreatments),
    lostText && { title: 'Cannot be recovered', caption: lostText },
    truncatedText && { title: 'May be missing', caption: `An unknown number of ${truncatedText}` },
    rebuiltText && {
      title: 'Rebuilt from other records',
      caption: `${rebuiltText}. Check your rates and menu afterwards.`,
    },
    damage.duplicateCount > 0 && {
      title: 'Stored twice',
      caption: `${formatQuantity(damage.duplicateCount, 'record')}, now counted once`,
    },
  ];
  return { message: describeTreatments(appData, damage), details: details.filter(Boolean) };
}
