import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { useCallProperty } from './binding-selection';

export function CallPropertyButton(buttonProps: Pick<ButtonProps, 'tone' | 'fill'>): ReactElement {
  const { t } = useTranslation();
  const callProperty = useCallProperty();
  return (
    <Button icon="phone" label={t('common.callProperty')} onPress={callProperty} {...buttonProps} />
  );
}
