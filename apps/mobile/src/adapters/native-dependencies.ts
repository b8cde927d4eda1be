import AsyncStorage from '@react-native-async-storage/async-storage';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppConfig } from '../config';
import type { AppDependencies } from '../dependencies';
import { createNativeDevice } from './device';
import { NativeFaceCamera } from './face-camera';
import { nativeHaptics } from './haptics';
import { nativeLocalFiles } from './local-files';
import { createNativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { nativeSecureStorage } from './secure-storage';

export function createNativeDependencies(config: AppConfig): AppDependencies {
  return {
    config,
    device: createNativeDevice(),
    haptics: nativeHaptics,
    localFiles: nativeLocalFiles,
    network: createNativeNetwork(),
    permissions: nativePermissions,
    secureStorage: nativeSecureStorage,
    storage: AsyncStorage,
    FaceCamera: NativeFaceCamera,
    RootView: GestureHandlerRootView,
  };
}
