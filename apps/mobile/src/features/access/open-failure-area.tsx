import { router, useFocusEffect } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useBinding, useCallProperty } from '../bindings/binding-selection';
import type { OpenFailure } from './queries';

const ALTERNATIVE_TABS = ['qr', 'password'] as const;

type DoorFailure = OpenFailure & { doorName: string };
type ReportFailure = (failure: DoorFailure | null) => void;

interface AreaProps {
  /** The user is not at the door, so a QR code or a password is no help. */
  isRemote?: boolean;
}

const ReportFailureContext = createContext<ReportFailure | null>(null);

export function useReportOpenFailure(): ReportFailure {
  const reportFailure = use(ReportFailureContext);
  if (!reportFailure) throw new Error('useReportOpenFailure must be called inside OpenFailureArea');
  return reportFailure;
}

function OpenFailureBanner({
  failure,
  isRemote,
}: AreaProps & { failure: DoorFailure }): ReactElement {
  const { t } = useTranslation();
  const { doorName } = failure;
  // A gate unit has its own connection. It cannot help with a refusal or a faulty door.
  const hasAlternatives =
    useBinding().role !== 'staff' &&
    !isRemote &&
    ['noConnection', 'unconfirmed'].includes(failure.kind);
  const callAction = { label: t('common.callProperty'), onPress: useCallProperty() };
  const titleKey = failure.kind === 'unconfirmed' ? 'unconfirmedTitle' : 'title';

  return (
    <Banner
      isAlert
      tone="warning"
      icon={failure.kind === 'noConnection' ? 'wifi-off' : 'alert-circle-outline'}
      title={t(`access.failure.${titleKey}`, { doorName })}
      message={
        failure.kind === 'refused'
          ? t(`errors.${failure.code}`)
          : t(`access.failure.${failure.kind}`)
      }
      action={hasAlternatives ? undefined : callAction}
    >
      {hasAlternatives && (
        <Row wrap gap={6}>
          {ALTERNATIVE_TABS.map((tab) => (
            <Button
              key={tab}
              isCompact
              fill
              tone="surface"
              label={t(`access.tabs.${tab}`)}
              onPress={() => router.navigate(`/doors?tab=${tab}`)}
            />
          ))}
          <Button isCompact fill tone="surface" {...callAction} />
        </Row>
      )}
    </Banner>
  );
}

/** Shows the latest failure of the Open buttons in `children` below them, where it cannot scroll away. */
export function OpenFailureArea({
  isRemote,
  children,
}: PropsWithChildren<AreaProps>): ReactElement {
  const [failure, setFailure] = useState<DoorFailure | null>(null);
  useFocusEffect(useCallback(() => () => setFailure(null), []));

  return (
    <ReportFailureContext value={setFailure}>
      {children}
      {failure && (
        <View style={styles.failure}>
          <OpenFailureBanner failure={failure} isRemote={isRemote} />
        </View>
      )}
    </ReportFailureContext>
  );
}

const styles = StyleSheet.create({
  // The alarm button rises above the tab bar.
  failure: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 20 },
});
