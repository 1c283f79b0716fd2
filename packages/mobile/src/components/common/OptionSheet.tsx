// A modal list for choosing one option.
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

interface OptionSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  options: {
    value: Value;
    label: string;
    description?: string;
    icon?: IconComponent;
  }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <ModalSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            iconTone={option.value === value ? 'primary' : 'neutral'}
            divider={index < options.length - 1}
            accessory={
              option.value === value && <Icon icon={Check} color="primary" />
            }
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
