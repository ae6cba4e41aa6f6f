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
import RecordRow from '../day/RecordRow';
import CustomerTypeBadge from '../treatment/CustomerTypeBadge';
import DateTile from './DateTile';
import { getEntryRoute } from './entryRoutes';
import HighlightedText from './HighlightedText';

/** Highlights the matches of `terms`. `workplace` is given when the list mixes workplaces. */
function EntryRow({ entry, terms, workplace }) {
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
    <RecordRow
      label={label}
      leading={<DateTile entry={entry} workplace={workplace} />}
      title={
        <HighlightedText segments={row.titleSegments} variant="strong" matchVariant="strong" />
      }
      amountYen={entry.type === 'shift' ? null : entry.amountYen}
      amountColor={entry.type === 'payout' ? 'muted' : undefined}
      isAmountHighlighted={row.isAmountMatch}
      onPress={openEntry}
    >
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
    </RecordRow>
  );
}

export default memo(EntryRow);
