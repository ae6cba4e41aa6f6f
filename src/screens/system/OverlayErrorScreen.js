import Button from '../../components/common/Button';
import StatusLayout from '../../components/layout/StatusLayout';

/** Replaces the overlays and the lock screen too, so it opens no dialog and offers no records. */
export default function OverlayErrorScreen({ onRetry }) {
  return (
    <StatusLayout
      icon="bandage-outline"
      tone="warning"
      title="Something went wrong"
      message="Your records are still on this phone."
    >
      <Button label="Try again" onPress={onRetry} />
    </StatusLayout>
  );
}
