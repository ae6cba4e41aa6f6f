import { useOverlays } from '../../hooks/useOverlays';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeTermsDifference } from '../../presenters/treatment/previewLines';
import InlineAction from '../common/InlineAction';
import Notice from '../common/Notice';
import { useFormField } from '../forms/useFormField';

/** Says that the treatment's own terms and the current ones differ, and switches between them. */
export default function TermsNotice({ termsDifference }) {
  const { formatYen } = useYenFormatter();
  const { blockTouches } = useOverlays();
  const { value: isUsingCurrentTerms, setValue } = useFormField('shouldUseCurrentTerms');
  const { message, actionLabel } = describeTermsDifference(
    termsDifference,
    isUsingCurrentTerms,
    formatYen,
  );

  function switchTerms() {
    blockTouches();
    setValue(!isUsingCurrentTerms);
  }

  return (
    <Notice icon="time-outline" tone="info" message={message} isCompact>
      <InlineAction label={actionLabel} color="info" onPress={switchTerms} />
    </Notice>
  );
}
