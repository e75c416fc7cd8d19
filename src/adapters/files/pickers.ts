import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FileSource, PickedFile } from './FilesAdapter';

const JPEG_QUALITY = 0.85;
const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export async function requestCameraPermission(): Promise<boolean> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType = 'application/octet-stream' }) => ({
    uri,
    name,
    mime: mimeType,
  }));
}

/** The gallery is the system's own picker, which needs no permission. */
export async function pickFiles(source: FileSource, limit: number): Promise<PickedFile[]> {
  if (source === 'files') {
    return pickDocuments();
  }
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ quality: JPEG_QUALITY })
      : await ImagePicker.launchImageLibraryAsync({
          quality: JPEG_QUALITY,
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
          // Makes iOS return JPEG for a HEIC photo.
          preferredAssetRepresentationMode:
            ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
        });
  return (assets ?? []).map(({ uri, fileName, mimeType = 'image/jpeg' }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    mime: mimeType,
  }));
}

export async function resizePhoto(photo: PickedFile, maxSide: number): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  // The picker's dimensions can be 0 or ignore the EXIF orientation; a rendered image is upright.
  const original = await context.renderAsync();
  const { width, height } = original;
  // resize() also enlarges.
  if (Math.max(width, height) > maxSide) {
    context.resize(width > height ? { width: maxSide } : { height: maxSide });
  }
  const resized = await context.renderAsync();
  // JPEG would turn transparent pixels black.
  const format = photo.mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return { uri, name: photo.name, mime: `image/${format}` };
}
