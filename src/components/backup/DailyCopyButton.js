import { useAppStore } from '../../hooks/useAppStore';
import { formatDateWithYear } from '../../utils/formatDate';
import Button from '../common/Button';

/** Offers Android's daily copy. It shows nothing when there is none. */
export default function DailyCopyButton({ onPress }) {
  const writtenAt = useAppStore((state) => state.dailyCopyWrittenAt);
  if (!writtenAt) return null;
  return (
    <Button
      variant="outline"
      label={`Use the copy from ${formatDateWithYear(writtenAt)}`}
      onPress={onPress}
    />
  );
}
