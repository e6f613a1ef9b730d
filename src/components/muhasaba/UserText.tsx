import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useTheme } from '@/theme';

const FIRST_LETTER = /([\u0621-\u06d3])|[a-z]/i;

/** The user's own writing, in the direction and typeface of its first letter. */
export function UserText({ text }: { text: string }): ReactNode {
  const theme = useTheme();
  const match = FIRST_LETTER.exec(text);
  const letterDirection = match?.[1] ? 'rtl' : 'ltr';
  return (
    <Text variant="reading" direction={match ? letterDirection : theme.direction}>
      {text}
    </Text>
  );
}
