import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { Button, ButtonRow } from '../../../../components/Button';

export interface AddProps {
  onAddHours(): void;
  onAddTimeOff(): void;
}

export const AddButtons = ({ onAddHours, onAddTimeOff }: AddProps) => (
  <ButtonRow>
    <Button
      title="Time off"
      label="Add time off"
      variant="soft"
      icon={Moon}
      fill
      onPress={onAddTimeOff}
    />
    <Button title="Add hours" icon={Plus} fill onPress={onAddHours} />
  </ButtonRow>
);
