import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Notice, Sheet } from '@/components/ui';
import { parsePairLink } from '@/lib/companions';
import { getServices } from '@/services';
import { COLORS, createStyles, RADIUS } from '@/theme';

import { useCameraPermission } from './use-camera-permission';

type ScannerSheetProps = { onPairCode: (pairCode: string) => void; onClose: () => void };

export function ScannerSheet({ onPairCode, onClose }: ScannerSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPermitted = useCameraPermission();
  const [hasScannedInvalidCode, setHasScannedInvalidCode] = useState(false);
  // The camera reports a code several times before the next render.
  const hasReportedCode = useRef(false);
  const { qrScanner, haptics, system } = getServices();

  function handleScan(text: string): void {
    const pairCode = parsePairLink(text);
    if (pairCode === null) {
      setHasScannedInvalidCode(true);
    } else if (!hasReportedCode.current) {
      hasReportedCode.current = true;
      haptics.play('confirm');
      onPairCode(pairCode);
    }
  }

  return (
    <Sheet
      title={t('companions.addCompanion.scan')}
      onClose={onClose}
      footer={<Button label={t('companions.addCompanion.typeInstead')} variant="plain" onPress={onClose} />}
    >
      {isPermitted === false ? (
        <EmptyState
          icon="camera"
          tone="neutral"
          title={t('companions.addCompanion.cameraDeniedTitle')}
          message={t('companions.addCompanion.cameraDeniedMessage')}
          action={{ label: t('common.openSettings'), onPress: system.openSettings }}
        />
      ) : (
        <>
          <View style={styles.viewfinder}>
            {isPermitted && <qrScanner.Preview onScan={handleScan} />}
            <View style={styles.frame} />
          </View>
          {hasScannedInvalidCode ? (
            <Notice tone="negative" message={t('companions.addCompanion.foreignCode')} />
          ) : (
            <Notice icon="qrCode" message={t('companions.addCompanion.scanHint')} />
          )}
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.dark.backgroundInset,
  },
  frame: {
    width: '62%',
    aspectRatio: 1,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.onSkyAccent,
  },
}));
