import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Section } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ServerPhoto } from '../photos/server-photo';
import { WithdrawalButton } from './withdrawal-button';

export function OwnFacePhotoCard({
  bindingId,
  title,
}: {
  bindingId: string;
  title?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={title ?? t('faces.photo')}>
      <Card>
        <Row gap={16}>
          <ServerPhoto
            // Another screen can replace the photo, so it loads again with each change of focus.
            key={String(useIsFocused())}
            path={`/bindings/${bindingId}/face-photo`}
            label={t('faces.photo')}
            style={styles.photo}
          />
          <Column fill gap={8} align="flex-start">
            <Text variant="caption">{t('faces.withdrawal.status')}</Text>
            <WithdrawalButton isCompact bindingId={bindingId} />
          </Column>
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { width: 78, height: 104 } });
