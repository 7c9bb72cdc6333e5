import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/**
 * Opens the system's share sheet with a picture of `view`, and settles alike when that is cancelled.
 * The file stays in the cache, since the chosen app may read it later. iOS gives it a random name.
 */
export async function shareView(view: View, fileName: string, dialogTitle: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', fileName });
  const url = path.startsWith('/') ? `file://${path}` : path;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png', dialogTitle });
}
