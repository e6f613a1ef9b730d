import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow } from '@/components/ui';
import { useUnsentChangeCount } from '@/hooks/use-signed-in-user';
import { deleteAccount, signOut } from '@/stores/account-store';
import { showToast } from '@/stores/toast-store';

import { RequestSheet } from './RequestSheet';

export function AccountActions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const hasUnsentChanges = useUnsentChangeCount(userId) > 0;
  const signOutMessage = t('account.signOut.message');

  async function deleteAccountWithToast(): Promise<void> {
    await deleteAccount(userId);
    showToast({ message: t('account.delete.done') });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('account.signOut.action')}
          leading={<Icon name="signOut" />}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title={t('account.delete.action')}
          titleColor="negative"
          leading={<Icon name="delete" color="negative" />}
          hasChevron={false}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      {openSheet === 'signOut' && (
        <RequestSheet
          title={t('account.signOut.title')}
          message={hasUnsentChanges ? `${t('account.signOut.unsent')}\n\n${signOutMessage}` : signOutMessage}
          confirmLabel={t('account.signOut.confirm')}
          action={signOut}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <RequestSheet
          title={t('account.delete.title')}
          message={t('account.delete.message')}
          confirmLabel={t('account.delete.confirm')}
          action={deleteAccountWithToast}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
