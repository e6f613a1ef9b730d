import { render, screen } from '@testing-library/react-native';
import { Suspense, use, useEffect } from 'react';
import { Text } from 'react-native';

import { Deferred } from './Deferred';

const PENDING_PROMISE = new Promise(() => undefined);

function Content({ text, onMount }) {
  useEffect(() => void onMount(), [onMount]);
  return <Text>{text}</Text>;
}

/** Suspends while `isFrozen`, as `freezeOnBlur` does to a blurred tab on a phone. */
function TabContent({ isFrozen, ...contentProps }) {
  if (isFrozen) use(PENDING_PROMISE);
  return (
    <Deferred>
      <Content {...contentProps} />
    </Deferred>
  );
}

function Tab(props) {
  return (
    <Suspense>
      <TabContent {...props} />
    </Suspense>
  );
}

it('keeps its children mounted when a frozen tab is shown again with new content', async () => {
  const onMount = jest.fn();
  await render(<Tab text="old" onMount={onMount} />);
  await screen.rerender(<Tab text="old" onMount={onMount} isFrozen />);

  await screen.rerender(<Tab text="new" onMount={onMount} />);

  expect(screen.getByText('new')).toBeOnTheScreen();
  expect(onMount).toHaveBeenCalledTimes(1);
});
