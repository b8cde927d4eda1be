import type { PhotoSize } from '@homeward/contracts/photos';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoSource } from './photo-source';
import { ServerPhoto } from './server-photo';

interface PhotoProps {
  photo: PhotoSource;
  label: string;
  size: PhotoSize;
}

/** Fills its parent, which gives it a shape. */
export function Photo({ photo, label, size }: PhotoProps): ReactElement {
  if ('uri' in photo)
    return <Image accessible accessibilityLabel={label} source={photo.uri} style={styles.photo} />;
  return (
    <ServerPhoto isCached path={`${photo.path}?size=${size}`} label={label} style={styles.photo} />
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', inset: 0, borderRadius: 0 } });
