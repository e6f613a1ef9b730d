import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsStackedLayout } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type HeaderButtonProps = { label: string; icon: IconName; variant: 'tonal' | 'plain'; onPress: () => void };

/** A screen's header action. With large text only its icon fits beside the title. */
export function HeaderButton({ variant, ...props }: HeaderButtonProps): ReactNode {
  return useIsStackedLayout() ? (
    <IconButton {...props} color="primary" background="primaryContainer" />
  ) : (
    <Button {...props} variant={variant} isCompact style={variant === 'plain' && styles.unpadded} />
  );
}

const styles = StyleSheet.create({ unpadded: { paddingHorizontal: 0 } });
