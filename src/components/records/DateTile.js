import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { formatShortMonth } from '../../utils/formatDate';
import AppText from '../common/AppText';
import WorkplaceMarker from '../workplace/WorkplaceMarker';

/** An entry's day, or its month when it has no day, above the marker of an optional `workplace`. */
function DateTile({ entry, workplace }) {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-11 w-11 items-center justify-center rounded-field bg-tintLight py-1`}>
      <AppText variant="strong" color="accent" isCompact>
        {entry.dayOfMonth ?? formatShortMonth(entry.record.period)}
      </AppText>
      {workplace && <WorkplaceMarker workplace={workplace} size={7} />}
    </View>
  );
}

export default memo(DateTile);
