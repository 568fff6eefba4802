import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's photo picker, which needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri ?? null;
}
