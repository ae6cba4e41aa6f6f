import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import LabelledGroup from '../common/LabelledGroup';
import WorkplaceMarker, { getWorkplaceColor } from '../workplace/WorkplaceMarker';

/** Starts one workplace's part of a day under All. `hasAmount` adds that workplace's take-home. */
export default function WorkplaceHeading({
  section: { workplace, takeHomeYen },
  isFirst,
  hasAmount,
}) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const amountLabel = hasAmount && `take-home ${formatSpokenYen(takeHomeYen)}`;
  return (
    <LabelledGroup
      role="heading"
      label={joinAccessibilityLabel(workplace.name, amountLabel)}
      style={tw.style(
        `flex-row items-center gap-2 border-b-2 px-0.5 pb-1.5 border-${getWorkplaceColor(workplace)}`,
        !isFirst && 'mt-4',
      )}
    >
      <WorkplaceMarker workplace={workplace} size={12} />
      <AppText variant="title" style={tw`min-w-2/5 flex-1`}>
        {workplace.name}
      </AppText>
      {hasAmount && <Amount amountYen={takeHomeYen} variant="title" />}
    </LabelledGroup>
  );
}
