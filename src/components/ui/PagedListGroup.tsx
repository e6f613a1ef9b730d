import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListGroup } from './ListGroup';

const PAGE_SIZE = 15;

type PagedListGroupProps<Item> = { items: readonly Item[]; renderRow: (item: Item) => ReactNode };

/** Renders a long list one page at a time, so that its length does not slow the screen. */
export function PagedListGroup<Item>({ items, renderRow }: PagedListGroupProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListGroup>{items.slice(0, rowCount).map(renderRow)}</ListGroup>
      {items.length > rowCount && (
        <Button
          label={t('common.showMore')}
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
