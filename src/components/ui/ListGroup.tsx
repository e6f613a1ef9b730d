import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme';

import { Card } from './Card';

/** A card of rows with a hairline between them. */
export function ListGroup({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card {...props} style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: 0, padding: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
