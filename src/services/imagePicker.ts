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
