import { useState, type ReactNode } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

type SelectRowProps<Value> = Pick<ListRowProps, 'title' | 'leading'> & {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the selected option and opens a sheet of all options. */
export function SelectRow<Value extends string | number>({
  title,
  leading,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        leading={leading}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListGroup role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <OptionRow
                key={option.value}
                title={option.label}
                subtitle={option.description}
                isSelected={option.value === value}
                onPress={() => {
                  onChange(option.value);
                  setIsOpen(false);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
