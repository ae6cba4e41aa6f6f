import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listReportTiles } from '../../presenters/reports/reportFigures';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import LabelledGroup from '../common/LabelledGroup';

function StatTile({ label, term, valueText, amountYen, caption, spokenCaption = caption, trend }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const captionColor = trend === 'down' ? 'warning' : 'accent';
  return (
    <LabelledGroup
      label={joinAccessibilityLabel(label, valueText ?? formatSpokenYen(amountYen), spokenCaption)}
      style={tw`max-w-full grow rounded-card border border-border bg-surface px-2.5 py-2`}
    >
      <Caption isCompact>
        {label}
        {term && <AppText variant="small" color="muted" isCompact>{` ${term}`}</AppText>}
      </Caption>
      {valueText ? (
        <AppText variant="subheading">{valueText}</AppText>
      ) : (
        <Amount amountYen={amountYen} variant="subheading" />
      )}
      <View style={tw`flex-row items-center gap-1`}>
        {trend && <Icon name={`trending-${trend}`} size={13} color={captionColor} />}
        <AppText variant="small" color={captionColor} isCompact>
          {caption}
        </AppText>
      </View>
    </LabelledGroup>
  );
}

/** The tiles share one row while their text fits it. */
export default function StatTiles({ report }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {listReportTiles(report).map((tile) => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </View>
  );
}
