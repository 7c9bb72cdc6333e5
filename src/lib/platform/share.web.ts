import type { View } from 'react-native';

/** A browser has no dependable share sheet, so the picture is downloaded. */
export async function shareView(view: View, fileName: string): Promise<void> {
  // Its painter for the web is large, and few visits need it.
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${fileName}.png`;
  link.click();
}
