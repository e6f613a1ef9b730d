import type { ReactNode } from 'react';

import { ListGroup, SwitchRow } from '@/components/ui';
import type { ReminderKind } from '@/lib/notifications';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

import { NotificationPrompt } from './NotificationPrompt';

type ReminderGroupProps = {
  rows: readonly { kind: ReminderKind; title: string; subtitle: string; leading?: ReactNode }[];
  /** False on a screen that shows `NotificationPrompt` itself. */
  hasPrompt?: boolean;
  /** Further rows, shown after the switches. */
  children?: ReactNode;
};

/** A switch for each reminder in `rows`, followed by `NotificationPrompt` while one of them is on. */
export function ReminderGroup({ rows, hasPrompt = true, children }: ReminderGroupProps): ReactNode {
  const reminders = useSettingsStore((settings) => settings.reminders);
  return (
    <>
      <ListGroup>
        {rows.map(({ kind, ...rowProps }) => (
          <SwitchRow
            key={kind}
            {...rowProps}
            isOn={reminders[kind]}
            onChange={(isOn) => updateSettingsGroup('reminders', { [kind]: isOn })}
          />
        ))}
        {children}
      </ListGroup>
      {hasPrompt && rows.some(({ kind }) => reminders[kind]) && <NotificationPrompt />}
    </>
  );
}
