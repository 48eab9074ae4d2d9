import type { ReactElement } from 'react';
import { ChoiceList, type ChoiceListProps } from './ChoiceList';
import { Sheet, type SheetProps } from './Sheet';

type ChoiceSheetProps<Value> = ChoiceListProps<Value> &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'description'>;

/** A single choice. The sheet closes on any tap, and `onSelect` runs only for a new value. */
export function ChoiceSheet<Value>({
  choices,
  selectedValue,
  onSelect,
  ...props
}: ChoiceSheetProps<Value>): ReactElement {
  function handleSelect(value: Value): void {
    props.onClose();
    if (value !== selectedValue) onSelect(value);
  }

  return (
    <Sheet {...props}>
      <ChoiceList
        title={props.title}
        choices={choices}
        selectedValue={selectedValue}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
