import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from './Amount';
import Caption from './Caption';
import LabelledGroup from './LabelledGroup';

/** An amount under its label. Other props go to Amount. */
export default function Figure({
  label,
  labelColor = 'muted',
  labelStyle,
  amountYen,
  style,
  ...amountProps
}) {
  const { formatSpokenYen } = useYenFormatter();
  return (
    <LabelledGroup label={joinAccessibilityLabel(label, formatSpokenYen(amountYen))} style={style}>
      <Caption color={labelColor} isCompact style={labelStyle}>
        {label}
      </Caption>
      <Amount amountYen={amountYen} {...amountProps} />
    </LabelledGroup>
  );
}
