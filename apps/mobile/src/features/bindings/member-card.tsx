import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { BindingRole } from '@homeward/contracts/bindings';
import type { Address } from '@homeward/contracts/compounds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { PersonCard } from '../../ui/person-card';
import { useDialer } from '../../ui/use-dialer';

interface Member {
  displayName: string | null;
  phoneNumber: string;
  address: Address;
  role: BindingRole;
}

/** The heading of a screen about another person's binding. */
export function MemberCard({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const dialNumber = useDialer();
  const name = member.displayName ?? t('accounts.unnamed');

  return (
    <PersonCard
      name={name}
      description={formatPhoneNumber(member.phoneNumber)}
      action={
        <IconButton
          icon="phone"
          color="onHero"
          background="heroContainer"
          label={t('common.callPerson', { name })}
          onPress={() => dialNumber(member.phoneNumber)}
        />
      }
    >
      <Row wrap gap={8}>
        <Badge tone="hero" icon="home-outline" label={formatAddress(member.address)} />
        <Badge tone="accent" label={t(`bindings.roles.${member.role}`)} />
      </Row>
    </PersonCard>
  );
}
