import { View } from 'react-native';

import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import Card from './Card';
import IconButton from './IconButton';
import ListRow from './ListRow';

/** A card with one row and a button that dismisses it. Other props go to ListRow. */
export default function DismissibleCard({ dismissLabel, onDismiss, ...rowProps }) {
  const { tw } = useTheme();
  const { blockTouches } = useOverlays();

  function dismissCard() {
    // A second tap would land on whatever moves up to replace the card.
    blockTouches();
    onDismiss();
  }

  return (
    <Card style={tw`flex-row items-center gap-0 py-0 pr-1`}>
      <View style={tw`flex-1`}>
        <ListRow tone="warning" trailing={null} {...rowProps} />
      </View>
      <IconButton icon="close" label={dismissLabel} color="muted" onPress={dismissCard} />
    </Card>
  );
}
