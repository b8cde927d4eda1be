import AsyncStorage from '@react-native-async-storage/async-storage';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppConfig } from '../config';
import type { AppDependencies } from '../dependencies';
import { createNativeDevice } from './device';
import { createNativeDisplay } from './display';
import { NativeFaceCamera } from './face-camera';
import { nativeHaptics } from './haptics';
import { nativeLocalFiles } from './local-files';
import { createNativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { NativeQrScanner } from './qr-scanner';
import { createNativeQuickActions } from './quick-actions';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';

export function createNativeDependencies(config: AppConfig): AppDependencies {
  return {
    config,
    device: createNativeDevice(),
    display: createNativeDisplay(),
    haptics: nativeHaptics,
    localFiles: nativeLocalFiles,
    network: createNativeNetwork(),
    permissions: nativePermissions,
    quickActions: createNativeQuickActions(),
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    storage: AsyncStorage,
    FaceCamera: NativeFaceCamera,
    QrScanner: NativeQrScanner,
    RootView: GestureHandlerRootView,
  };
}
