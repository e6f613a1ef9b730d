import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type OptionRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
  isSelected: boolean;
  onPress: () => void;
};

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? 'primary' : undefined}
      trailing={isSelected && <Icon name="check" color="primary" />}
      hasChevron={false}
    />
  );
}
