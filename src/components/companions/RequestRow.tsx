import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestError } from '@/components/account/RequestError';
import { Button, EqualColumns, ListRow } from '@/components/ui';
import { useRequest } from '@/hooks/use-request';
import { isolateDirection } from '@/i18n/bidi';
import type { CompanionsBackend } from '@/services/companions/companions-backend';
import type { Companionship } from '@/services/companions/companions-types';
import { callBackend } from '@/stores/backend-requests';
import { SPACING } from '@/theme';

import { Avatar } from './Avatar';

type Action = 'accept' | 'decline' | 'withdraw';

function sendAction(backend: CompanionsBackend, action: Action, companionId: string): Promise<void> {
  if (action === 'withdraw') return backend.removeCompanionship(companionId);
  return backend.answerRequest(companionId, action === 'accept' ? 'accepted' : 'declined');
}

/** A pending companionship, with the answers that its side can give. */
export function RequestRow({ companionship }: { companionship: Companionship }): ReactNode {
  const { companionId, username, state } = companionship;
  const { t } = useTranslation();
  const { isBusy, error, run } = useRequest();
  const [lastAction, setLastAction] = useState<Action>();
  const isIncoming = state === 'incoming';

  function renderButton(action: Action, variant: 'filled' | 'tonal' | 'plain'): ReactNode {
    const label = t(`companions.requests.${action}`);
    return (
      <Button
        label={label}
        accessibilityLabel={t('companions.requests.actionLabel', { action: label, username })}
        variant={variant}
        isCompact
        isBusy={isBusy && action === lastAction}
        isDisabled={isBusy && action !== lastAction}
        onPress={() => {
          setLastAction(action);
          void run(() => callBackend((backend) => sendAction(backend, action, companionId)));
        }}
      />
    );
  }

  return (
    <>
      <ListRow
        leading={<Avatar username={username} />}
        title={isolateDirection(username)}
        subtitle={t(isIncoming ? 'companions.requests.incomingDetail' : 'companions.requests.outgoingDetail')}
        trailing={!isIncoming && renderButton('withdraw', 'plain')}
        isTrailingWide={!isIncoming}
      />
      {(isIncoming || error !== undefined) && (
        <View style={styles.footer}>
          <RequestError error={error} />
          {isIncoming && (
            <EqualColumns>
              {renderButton('accept', 'filled')}
              {renderButton('decline', 'tonal')}
            </EqualColumns>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
