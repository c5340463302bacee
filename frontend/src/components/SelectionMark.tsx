import Icon from './Icon';

export default function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="outlineControl" />
  );
}
