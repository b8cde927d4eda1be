import { addEventListener, configure } from '@react-native-community/netinfo';
import { File, UploadType } from 'expo-file-system';
import type { Network } from '../ports/network';

const uploadFile: Network['uploadFile'] = async (request, { uri, onProgress, signal }) => {
  const { body, status } = await new File(uri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers: Object.fromEntries(request.headers),
    // iOS's default background session waits for a connection instead of failing.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
  return new Response(body, { status });
};

export function createNativeNetwork(): Network {
  // NetInfo's reachability probe requests a Google URL, which mainland China blocks.
  configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request, init) => fetch(request, init),
    uploadFile,
    WebSocket,
    // An unknown state counts as connected, so that it never stops a request.
    subscribeToConnectivity: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
