import BottomSheet from './BottomSheet';
import Column from './Column';
import ListRow from './ListRow';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of a few values, and closes. */
export default function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Column role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
