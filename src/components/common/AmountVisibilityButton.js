import { memo } from 'react';

import { useActions } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import IconButton from './IconButton';

function AmountVisibilityButton({ style }) {
  const { areAmountsHidden } = useYenFormatter();
  const { updatePreferences } = useActions();
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
      color="onPrimary"
      style={style}
      onPress={() => updatePreferences({ areAmountsHidden: !areAmountsHidden })}
    />
  );
}

export default memo(AmountVisibilityButton);
