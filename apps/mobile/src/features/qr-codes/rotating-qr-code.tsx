import {
  getQrWindow,
  QR_WINDOW_MS,
  signToken,
  type TokenSubject,
} from '@homeward/contracts/qr-codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/services';
import { useCurrentTime } from '../../services/use-current-time';
import { ProgressMeter } from '../../ui/progress-meter';
import { QrCode } from '../../ui/qr-code';
import { QueryErrorState } from '../../ui/query-states';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import type { ColorName } from '../../ui/theme';
import { useBinding } from '../bindings/binding-selection';
import { useQrKeyRequest } from './queries';

/** The server accepts the previous window but not the next, so the code runs slightly behind. */
const CLOCK_DRIFT_MARGIN_MS = 10_000;

interface RotatingQrCodeProps {
  kind: TokenSubject['kind'];
  label: string;
  color?: ColorName;
}

export function RotatingQrCode({ kind, ...codeProps }: RotatingQrCodeProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useBinding();
  const keyRequest = useQrKeyRequest();
  const { qrKeys, clockOffsetMs } = useStore(useServices().credentialStore);
  const codeTime = useCurrentTime() + clockOffsetMs - CLOCK_DRIFT_MARGIN_MS;
  const key = qrKeys[id];

  if (!key && keyRequest.error) return <QueryErrorState isCompact query={keyRequest} />;
  if (!key)
    return (
      <Skeleton>
        <SkeletonBlock height={320} />
      </Skeleton>
    );

  const remainingMs = QR_WINDOW_MS - (codeTime % QR_WINDOW_MS);
  return (
    <>
      <QrCode text={signToken({ kind, id }, key, getQrWindow(codeTime))} {...codeProps} />
      <ProgressMeter
        label={t('qrCodes.countdown', { seconds: Math.ceil(remainingMs / 1000) })}
        value={remainingMs}
        max={QR_WINDOW_MS}
      />
    </>
  );
}
