import { setStringAsync } from 'expo-clipboard';
import Copy from 'iconsax-react-nativejs/dist/cjs/Copy';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { formatPairingPayload } from '../../domain/sync/pairingPayload';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { getQueryData } from '../../redux/getQueryData';
import { usePairingDetailsQuery } from '../../redux/queries/syncQueries';
import { RADIUS } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';

export function AddDeviceScreen(): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const details = getQueryData(usePairingDetailsQuery());
  const header = <BackHeader title={t('sync.addDevice.title')} />;

  async function copyCode(recoveryCode: string): Promise<void> {
    await setStringAsync(recoveryCode);
    showToast({ kind: 'success', message: t('sync.addDevice.copied') });
  }

  if (!details) {
    return (
      <Screen header={header} isLoading={details === undefined}>
        {details === null && (
          <EmptyState
            icon={Key}
            tone="warning"
            title={t('sync.state.paused')}
            message={t('sync.reasons.keyMissing')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('sync.addDevice.copy')}
          icon={Copy}
          onPress={() => copyCode(details.recoveryCode)}
        />
      }
    >
      <Card>
        <View accessible role="img" aria-label={t('sync.addDevice.qrCode')} style={styles.qrCode}>
          <QRCode value={formatPairingPayload(details)} size={204} color={PALETTES.light.text} />
        </View>
        <AppText tone="neutral" align="center">
          {t('sync.addDevice.instructions')}
        </AppText>
      </Card>
      <Section title={t('sync.recoveryCode')} footnote={t('sync.addDevice.footnote')}>
        <Card>
          <AppText selectable variant="section" align="center" isTabular style={styles.code}>
            {details.recoveryCode.replaceAll('-', '  ')}
          </AppText>
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A scanner needs dark modules on a light margin in both colour schemes.
  qrCode: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: RADIUS.button,
    backgroundColor: PALETTES.light.card,
  },
  code: { lineHeight: 30, letterSpacing: 1.5 },
});
