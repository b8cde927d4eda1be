import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useServices, useSessionToken } from '../../services/services';
import { OverlayHost } from '../../ui/overlay';
import { ThemeProvider } from '../../ui/theme-provider';
import { ToastProvider } from '../../ui/toast';
import { StaffAlarmArea } from '../alarms/staff-alarm-area';
import { SCREEN_OPTIONS } from './screen-options';

export function RootLayout(): ReactElement {
  const { device, RootView } = useServices();
  const isSignedIn = useSessionToken() !== null;
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <RootView>
      <ThemeProvider>
        <StaffAlarmArea>
          <ToastProvider>
            <OverlayHost>
              <Stack screenOptions={SCREEN_OPTIONS}>
                <Stack.Protected guard={isSignedIn} redirectTo="sign-in/index">
                  <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn} redirectTo="(signed-in)">
                  <Stack.Screen name="sign-in/index" />
                  <Stack.Screen name="sign-in/code" />
                </Stack.Protected>
              </Stack>
            </OverlayHost>
          </ToastProvider>
        </StaffAlarmArea>
      </ThemeProvider>
    </RootView>
  );
}
