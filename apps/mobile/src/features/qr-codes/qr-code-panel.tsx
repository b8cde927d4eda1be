import { TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/screen';
import { CredentialCard } from '../bindings/credential-card';
import { RotatingQrCode } from './rotating-qr-code';

export function QrCodePanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <CredentialCard>
        <RotatingQrCode kind={TOKEN_KINDS.resident} label={t('qrCodes.label')} />
      </CredentialCard>
      <RowGroup>
        <ListRow
          icon="cellphone-screenshot"
          title={t('qrCodes.hintTitle')}
          subtitle={t('qrCodes.hint')}
        />
      </RowGroup>
    </ScrollContent>
  );
}
