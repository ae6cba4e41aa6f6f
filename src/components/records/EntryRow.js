import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import { getRecordPeriod } from '../../domain/document/datedRecords';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPeriod } from '../../presenters/formatPeriod';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import { describeEntry } from '../../presenters/recordRows';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import Touchable from '../common/Touchable';
import CustomerTypeBadge from '../treatment/CustomerTypeBadge';
import DateTile from './DateTile';
import { getEntryRoute } from './entryRoutes';
import HighlightedText from './HighlightedText';

function getAmountColor({ type, amountYen }) {
  if (type === 'payout') return 'muted';
  return amountYen < 0 ? 'warning' : 'text';
}

/** Highlights the matches of `terms`. `workplace` is given when the list mixes workplaces. */
function EntryRow({ entry, terms, workplace }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { formatYen, formatSpokenYen } = useYenFormatter();
  const row = describeEntry(entry, { terms, formatYen });
  const { customerType } = entry.record;
  const hasAmount = entry.type !== 'shift';
  const isCaptionMatch = row.captionSegments.some((segment) => segment.isMatch);
  const label = joinAccessibilityLabel(
    formatPeriod(getRecordPeriod(entry.record)),
    workplace?.name,
    row.title,
    CUSTOMER_TYPE_LABELS[customerType],
    row.caption,
    hasAmount && formatSpokenYen(entry.amountYen),
  );

  function openEntry() {
    const { name, params } = getEntryRoute(entry);
    Keyboard.dismiss();
    navigation.navigate(name, params);
  }

  return (
    <Touchable
      aria-label={label}
      onPress={openEntry}
      style={tw`flex-row items-center gap-3 py-2.5`}
    >
      <DateTile entry={entry} workplace={workplace} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-center justify-end gap-x-3`}>
          <HighlightedText
            segments={row.titleSegments}
            variant="strong"
            matchVariant="strong"
            style={tw`shrink grow`}
          />
          {hasAmount && (
            <View style={tw.style('max-w-full', row.isAmountMatch && 'bg-highlight')}>
              <Amount amountYen={entry.amountYen} variant="strong" color={getAmountColor(entry)} />
            </View>
          )}
        </View>
        <View style={tw.style('flex-row items-start gap-x-1.5', hasLargeText && 'flex-wrap')}>
          {customerType && <CustomerTypeBadge customerType={customerType} />}
          {row.caption !== '' && (
            <HighlightedText
              segments={row.captionSegments}
              variant="caption"
              matchVariant="label"
              color="muted"
              // An excerpt is already short, and a line limit could cut off its match.
              numberOfLines={isCaptionMatch ? undefined : 1}
              style={tw`shrink`}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

export default memo(EntryRow);
