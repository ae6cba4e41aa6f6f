import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import { getRecordPeriod } from '../../domain/document/datedRecords';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPeriod } from '../../presenters/formatPeriod';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import { describeEntry } from '../../presenters/records/recordRows';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Caption from '../common/Caption';
import RecordRow from '../common/RecordRow';
import CustomerTypeBadge from '../treatment/CustomerTypeBadge';
import DateTile from './DateTile';
import { getEntryRoute } from './entryRoutes';
import HighlightedText from './HighlightedText';

/**
 * Highlights the matches of `terms`. `workplace` is given when the list mixes workplaces. The list
 * renders rows one by one, so each draws its own part of the month's card.
 */
function EntryRow({ entry, terms, workplace, isFirst, isLast }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { formatYen } = useYenFormatter();
  const row = describeEntry(entry, { terms, formatYen });
  const { customerType } = entry.record;
  const isCaptionMatch = row.captionSegments.some((segment) => segment.isMatch);
  const label = joinAccessibilityLabel(
    formatPeriod(getRecordPeriod(entry.record)),
    workplace?.name,
    row.title,
    CUSTOMER_TYPE_LABELS[customerType],
    row.caption,
  );

  function openEntry() {
    const { name, params } = getEntryRoute(entry);
    Keyboard.dismiss();
    navigation.navigate(name, params);
  }

  return (
    <View
      style={[
        tw`border-l border-r border-border bg-surface px-4`,
        isFirst && tw`rounded-t-card border-t`,
        isLast && tw`rounded-b-card border-b`,
      ]}
    >
      {!isFirst && <View style={tw`h-px bg-border`} />}
      <RecordRow
        label={label}
        leading={<DateTile entry={entry} workplace={workplace} />}
        title={<HighlightedText segments={row.titleSegments} variant="strong" />}
        amountYen={entry.type === 'shift' ? null : entry.amountYen}
        amountColor={entry.type === 'payout' ? 'muted' : undefined}
        isAmountHighlighted={row.isAmountMatch}
        onPress={openEntry}
      >
        <View style={[tw`flex-row items-start gap-x-1.5`, hasLargeText && tw`flex-wrap`]}>
          {customerType && <CustomerTypeBadge customerType={customerType} />}
          {row.caption !== '' && (
            // An excerpt is already short, and a line limit could cut off its match.
            <Caption numberOfLines={isCaptionMatch ? undefined : 1} style={tw`shrink`}>
              <HighlightedText segments={row.captionSegments} variant="label" />
            </Caption>
          )}
        </View>
      </RecordRow>
    </View>
  );
}

export default memo(EntryRow);
