import { Switch } from 'react-native-paper';

import ListRow from '../ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export default function SwitchRow({ title, subtitle, value, onChange, disabled }: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch aria-label={title} value={value} onValueChange={onChange} disabled={disabled} />
      }
    />
  );
}
