import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import Caption from '../common/Caption';

/** Says, in a hero, how much of its take-home has not been earned yet. */
export default function DatedAheadNote({ amountYen }) {
  const { tw } = useTheme();
  const { formatYen } = useYenFormatter();
  if (amountYen === 0) return null;
  return (
    <Caption color="headerLabel" isCompact style={tw`-mt-2`}>
      {`Includes ${formatYen(amountYen)} dated after today`}
    </Caption>
  );
}
