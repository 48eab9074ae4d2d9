import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../hooks/use-services';
import { iconSizes } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceListProps<Value> {
  /** Names the group for the screen reader. */
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceList<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceListProps<Value>): ReactElement {
  const { haptics } = useServices().platform;
  return (
    <View role="radiogroup" aria-label={title}>
      {choices.map(({ value, label }, index) => (
        <Row
          key={label}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          isEmphasized={value === selectedValue}
          hasBorder={index < choices.length - 1}
          trailing={
            value === selectedValue && <Icon icon={Check} size={iconSizes.md} color="textAccent" />
          }
          onPress={() => {
            haptics.playEffect('selection');
            onSelect(value);
          }}
        />
      ))}
    </View>
  );
}
