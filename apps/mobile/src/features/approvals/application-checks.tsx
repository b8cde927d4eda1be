import type { Application } from '@homeward/contracts/approvals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { approvalMessages } from './messages';

const VERDICT_ICONS = {
  pass: { name: 'check-circle', color: 'primary' },
  caution: { name: 'alert-circle', color: 'warning' },
  note: { name: 'information', color: 'info' },
} as const;

type CheckMessageKey = keyof typeof approvalMessages.checks;

interface Check {
  verdict: keyof typeof VERDICT_ICONS;
  titleKey: CheckMessageKey;
  hintKey?: CheckMessageKey;
}

function getRoomCheck({ isRoomOnRoster }: Application): Check {
  if (isRoomOnRoster) return { verdict: 'pass', titleKey: 'roomOnRoster' };
  return { verdict: 'caution', titleKey: 'roomMissing', hintKey: 'roomMissingHint' };
}

/** The roster lists owners only, so a tenant's number is not checked. */
function getPhoneNumberCheck({ role, isPhoneNumberOnRoster }: Application): Check | null {
  if (role !== 'owner') return null;
  if (isPhoneNumberOnRoster) return { verdict: 'pass', titleKey: 'phoneOnRoster' };
  return { verdict: 'caution', titleKey: 'phoneMismatch', hintKey: 'phoneMismatchHint' };
}

function getOwnerCheck({ role, residenceHasOwner }: Application): Check {
  if (!residenceHasOwner) return { verdict: 'note', titleKey: 'noOwner' };
  return {
    verdict: 'note',
    titleKey: 'hasOwner',
    hintKey: role === 'owner' ? 'coOwnerHint' : 'linkedTenantHint',
  };
}

function getIdentityCheck({ needsInPersonVerification }: Application): Check | null {
  return needsInPersonVerification
    ? { verdict: 'caution', titleKey: 'inPerson', hintKey: 'inPersonHint' }
    : null;
}

export function ApplicationChecks({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const checks = [getRoomCheck, getPhoneNumberCheck, getOwnerCheck, getIdentityCheck]
    .map((getCheck) => getCheck(application))
    .filter((check) => check !== null);

  return (
    <Section title={t('approvals.checks.title')}>
      <RowGroup>
        {checks.map(({ verdict, titleKey, hintKey }) => (
          <ListRow
            key={titleKey}
            leading={<Icon {...VERDICT_ICONS[verdict]} />}
            title={t(`approvals.checks.${titleKey}`)}
            subtitle={hintKey && t(`approvals.checks.${hintKey}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
