import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import LabelledGroup from '../common/LabelledGroup';
import WorkplaceMarker, { getWorkplaceColor } from '../workplace/WorkplaceMarker';

/** Starts one workplace's part of a day that shows several. */
export default function WorkplaceHeading({ workplace, takeHomeYen }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  return (
    <LabelledGroup
      role="heading"
      label={`${workplace.name}, take-home ${formatSpokenYen(takeHomeYen)}`}
      style={tw`flex-row items-center gap-2 border-b-2 px-0.5 pb-1.5 border-${getWorkplaceColor(workplace)}`}
    >
      <WorkplaceMarker workplace={workplace} size={12} />
      <AppText variant="subheading" style={tw`min-w-2/5 flex-1`}>
        {workplace.name}
      </AppText>
      <Amount amountYen={takeHomeYen} variant="title" />
    </LabelledGroup>
  );
}
