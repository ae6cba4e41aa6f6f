import { memo } from 'react';

import AppText from './AppText';

function Caption(props) {
  return <AppText variant="caption" color="muted" {...props} />;
}

export default memo(Caption);
