import { View } from 'react-native';

import { listMonthsWithRecords } from '../../domain/document/datedRecords';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeEmptyResults, isFiltered } from '../../presenters/records/recordFilters';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconTile from '../common/IconTile';

/** Stays at the top of the list, where the keyboard does not cover it. */
export default function EmptyResults({ filter, query, onClearFilter }) {
  const { tw } = useTheme();
  const { areAmountsHidden } = useYenFormatter();
  const hasRecords = listMonthsWithRecords(useAppData()).length > 0;
  const { title, message } = describeEmptyResults({ hasRecords, filter, query, areAmountsHidden });
  return (
    <View style={tw`items-center gap-2 px-4 pt-6`}>
      <IconTile icon={hasRecords ? 'search-outline' : 'leaf-outline'} size={64} />
      <AppText role="heading" variant="subheading" numberOfLines={3} style={tw`mt-1 text-center`}>
        {title}
      </AppText>
      <AppText color="muted" style={tw`text-center`}>
        {message}
      </AppText>
      {hasRecords && isFiltered(filter) && (
        <Button
          variant="outline"
          label="Clear filters"
          onPress={onClearFilter}
          style={tw`mt-2 px-6`}
        />
      )}
    </View>
  );
}
