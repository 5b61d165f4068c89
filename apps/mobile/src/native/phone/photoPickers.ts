import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import type { PickResult } from '../photos';
import { unlessCancelled } from './filePicker';

const IMAGE_UTIS = ['public.jpeg', 'public.png', 'org.webmproject.webp'];
const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export async function pickFromGallery(limit: number): Promise<PickResult> {
  const {
    didCancel,
    errorCode,
    errorMessage,
    assets = [],
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };
  if (errorCode) throw new Error(errorMessage ?? 'The gallery could not be read.');
  // Android phones without the system photo picker ignore the limit.
  return { status: 'picked', uris: assets.flatMap(asset => asset.uri ?? []).slice(0, limit) };
}

export async function pickFromFiles(limit: number): Promise<PickResult> {
  const type = Platform.OS === 'ios' ? IMAGE_UTIS : IMAGE_MIME_TYPES;
  const files = await unlessCancelled(pick({ type, allowMultiSelection: limit > 1 }));
  if (!files) return { status: 'cancelled' };
  return { status: 'picked', uris: files.slice(0, limit).map(file => file.uri) };
}
