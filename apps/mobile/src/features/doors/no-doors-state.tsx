import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { StateView } from '../../ui/state-view';
import { useCallProperty } from '../bindings/binding-selection';

export function NoDoorsState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      isCompact={isCompact}
      icon="door-closed-lock"
      title={t('doors.empty.title')}
      message={t('doors.empty.message')}
    >
      <Button icon="phone" label={t('common.callProperty')} onPress={useCallProperty()} />
    </StateView>
  );
}
