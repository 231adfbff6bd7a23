import * as ImagePicker from 'expo-image-picker';
import type { LocalImage } from '../api/upload';

/** Opens the photo library, and returns null when the person cancels. */
export async function pickProfilePhoto(): Promise<LocalImage | null> {
  // Without `allowsEditing`, iOS returns HEIC, which the server cannot decode.
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
  });
  return assets?.[0] ?? null;
}

export type ImageOrigin = 'camera' | 'library';

/** Asks for the camera if the system still may, and returns whether the app has it. */
export async function requestCameraAccess(): Promise<boolean> {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/** Returns an uncropped photo, or null when the person cancels. */
export async function pickDocumentPhoto(origin: ImageOrigin): Promise<LocalImage | null> {
  const launchPicker =
    origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  // On iOS `allowsEditing` crops to a square, so the compatible representation replaces HEIC instead.
  const { assets } = await launchPicker({
    mediaTypes: ['images'],
    quality: 0.7,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ?? null;
}
