import { MAX_QR_TEXT_LENGTH } from '@homeward/contracts/access';
import { createScanFilter } from '@homeward/contracts/qr-codes';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePreference, useServices } from '../../services/services';
import { useIsScreenVisible } from '../../services/use-is-screen-visible';
import { useTimeout } from '../../services/use-timeout';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { OptionPicker } from '../../ui/option-picker';
import { PermissionGate } from '../../ui/permission-gate';
import { QueryContent } from '../../ui/query-content';
import { RefusalState } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { useHasStaffRole } from '../bindings/binding-selection';
import { toDoorOptions } from '../doors/door-labels';
import { NoDoorsState } from '../doors/no-doors-state';
import { useCompoundDoors } from '../doors/queries';
import { useScanDoor, useSubmitScan } from './queries';
import { ScanTarget } from './scan-target';
import { Verdict } from './verdict';

/** A verdict that stayed could be mistaken for the next person's. */
const VERDICT_DISPLAY_MS = 20_000;
/** Leaves a small phone room for the password button. */
const VIEWFINDER_HEIGHT_FRACTION = 0.42;

function Scanner({ doorId }: { doorId: string }): ReactElement {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const styles = useStyles();
  const viewfinderHeight = useWindowDimensions().height * VIEWFINDER_HEIGHT_FRACTION;
  const { data: event, error, isPending, mutate, reset } = useSubmitScan(doorId);
  const [shouldSubmit] = useState(createScanFilter);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useTimeout(event ? VERDICT_DISPLAY_MS : null, reset);

  function handleDecode(text: string): void {
    setHasCameraFailed(false);
    if (shouldSubmit(text, { isBusy: isPending }))
      mutate({ kind: 'qr', token: text.slice(0, MAX_QR_TEXT_LENGTH) });
  }

  return (
    <>
      {hasCameraFailed && (
        <Banner
          isAlert
          tone="warning"
          icon="camera-off-outline"
          message={t('scanning.cameraFailed')}
        />
      )}
      <ErrorBanner error={error} />
      {event && <Verdict event={event} />}
      <View
        style={[styles.viewfinder, { height: event ? 0.6 * viewfinderHeight : viewfinderHeight }]}
      >
        <QrScanner
          isActive={useIsScreenVisible()}
          onDecode={handleDecode}
          onError={() => setHasCameraFailed(true)}
        />
        <ScanTarget isBusy={isPending} />
      </View>
      <Text variant="caption" align="center">
        {isPending ? t('scanning.checking') : t('scanning.guidance')}
      </Text>
    </>
  );
}

function ScanContent(): ReactElement {
  const { t } = useTranslation();
  const door = useScanDoor();
  const isGuard = useHasStaffRole('guard');
  if (!isGuard) return <RefusalState code="forbidden" />;
  if (!door) return <NoDoorsState />;

  const passwordButton = (
    <Button
      tone="primary"
      icon="dialpad"
      label={t('scanning.usePassword')}
      onPress={() => router.push('/password-check')}
    />
  );
  return (
    <PermissionGate
      name="camera"
      reason={t('scanning.permissionReason')}
      alternative={passwordButton}
    >
      <Scanner doorId={door.id} />
      {passwordButton}
    </PermissionGate>
  );
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const doorsQuery = useCompoundDoors();
  const door = useScanDoor();
  const [, setScanDoorId] = usePreference('scanDoorId');
  const doorPicker = door && (
    <OptionPicker
      title={t('scanning.door')}
      options={toDoorOptions(doorsQuery.data ?? [])}
      value={door.id}
      onChange={setScanDoorId}
    />
  );

  return (
    <Screen header={<LargeHeader title={t('scanning.title')} actions={doorPicker} />}>
      <QueryContent query={doorsQuery}>{() => <ScanContent />}</QueryContent>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: {
    borderRadius: RADII.hero,
    backgroundColor: colors.onAccent,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
