import { codeOrUsernameSchema } from '@contract/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { IdentifierField } from '@/components/account/IdentifierField';
import { RequestError } from '@/components/account/RequestError';
import { Button, Card } from '@/components/ui';
import { useRequest } from '@/hooks/use-request';
import { formatPairCode } from '@/lib/companions';
import { requestCompanionship } from '@/stores/companion-requests';

import { ScannerSheet } from './ScannerSheet';

const formSchema = z.object({ codeOrUsername: codeOrUsernameSchema });

/** `linkedCode` comes from a link. It fills the field and is sent only when the user presses Send. */
export function AddCompanionForm({ linkedCode }: { linkedCode: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const request = useRequest();
  const [isScanning, setIsScanning] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    values: { codeOrUsername: linkedCode ? formatPairCode(linkedCode) : '' },
  });
  const submitForm = handleSubmit(
    ({ codeOrUsername }) =>
      request.run(async () => {
        await requestCompanionship(codeOrUsername);
        router.dismissTo('/companions');
      }),
    request.clearError,
  );

  function submitScannedCode(pairCode: string): void {
    setIsScanning(false);
    setValue('codeOrUsername', formatPairCode(pairCode));
    void submitForm();
  }

  return (
    <Card>
      <IdentifierField
        control={control}
        name="codeOrUsername"
        label={t('companions.addCompanion.field')}
        keyboardType="ascii-capable"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError error={request.error} />
      <Button label={t('companions.addCompanion.send')} isBusy={request.isBusy} onPress={submitForm} />
      <Button
        label={t('companions.addCompanion.scan')}
        icon="qrCode"
        variant="plain"
        isCompact
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <ScannerSheet onPairCode={submitScannedCode} onClose={() => setIsScanning(false)} />}
    </Card>
  );
}
