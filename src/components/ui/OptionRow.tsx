import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type OptionRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> & {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function OptionRow({ isSelected, role = 'radio', ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      titleColor={isSelected ? 'primary' : undefined}
      trailing={isSelected && <Icon name="check" color="primary" />}
      hasChevron={false}
    />
  );
}
