import Chip from '../common/Chip';

export default function RadioChip({ isSelected, ...props }) {
  return <Chip role="radio" aria-checked={isSelected} isSelected={isSelected} {...props} />;
}
