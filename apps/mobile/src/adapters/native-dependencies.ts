import AsyncStorage from '@react-native-async-storage/async-storage';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppConfig } from '../config';
import type { AppDependencies } from '../dependencies';
import { createCallAudio } from './call-audio';
import { createNativeCallMedia } from './call-media';
import { NativeCallVideo } from './call-video';
import { nativeClipboard } from './clipboard';
import { createNativeDevice } from './device';
import { createNativeDisplay } from './display';
import { nativeDocuments } from './documents';
import { NativeFaceCamera } from './face-camera';
import { nativeHaptics } from './haptics';
import { nativeLocalFiles } from './local-files';
import { nativeLocationProvider } from './location-provider';
import { createNativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { nativePhotoPicker } from './photo-picker';
import { NativeQrScanner } from './qr-scanner';
import { createNativeQuickActions } from './quick-actions';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';
import { createNativeSoundPlayer } from './sound-player';
import { NativeStreamPlayer } from './stream-player';
import { createNativeWakeLock } from './wake-lock';
import { NativeWebView } from './web-view';

export function createNativeDependencies(config: AppConfig): AppDependencies {
  const wakeLock = createNativeWakeLock();
  const callAudio = createCallAudio(wakeLock);

  return {
    callMedia: createNativeCallMedia(callAudio),
    clipboard: nativeClipboard,
    config,
    device: createNativeDevice(),
    display: createNativeDisplay(),
    documents: nativeDocuments,
    haptics: nativeHaptics,
    localFiles: nativeLocalFiles,
    locationProvider: nativeLocationProvider,
    network: createNativeNetwork(),
    permissions: nativePermissions,
    photoPicker: nativePhotoPicker,
    quickActions: createNativeQuickActions(),
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    soundPlayer: createNativeSoundPlayer(callAudio),
    storage: AsyncStorage,
    wakeLock,
    CallVideo: NativeCallVideo,
    FaceCamera: NativeFaceCamera,
    QrScanner: NativeQrScanner,
    RootView: GestureHandlerRootView,
    StreamPlayer: NativeStreamPlayer,
    WebView: NativeWebView,
  };
}
