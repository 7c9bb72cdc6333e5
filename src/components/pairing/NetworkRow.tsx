import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import type { WifiNetwork } from '@/lib/robot/model';
import { toPlainLine } from '@/lib/robot/plain-text';
import { pairingText } from '@/text/pairing';
import { size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';

/** The weakest signal that lights each bar. */
const BAR_DBM = [-Infinity, -78, -62];

interface Props {
  network: WifiNetwork;
  chosen: boolean;
  onChoose(): void;
}

export function NetworkRow({ network: { ssid, secured, signalDbm }, chosen, onChoose }: Props): ReactElement {
  const { blue, secondary, outline } = usePalette();
  const bars = BAR_DBM.filter((weakest) => signalDbm !== null && signalDbm >= weakest).length;
  const { signal, secured: securedText, open } = pairingText.wifi;
  const name = toPlainLine(ssid);
  return (
    <Touch
      aria-label={[name, secured ? securedText : open, signal[bars - 1]].filter(Boolean).join(', ')}
      onPress={onChoose}
      style={[styles.row, chosen && { backgroundColor: blue.wash }]}
    >
      <Icon glyph={secured ? Lock : LockOpen} ink="secondary" size={16} />
      <AppText variant="row" style={layout.fill}>
        {name}
      </AppText>
      {chosen && <Icon glyph={Check} ink="blue" />}
      <Row gap={2} style={styles.bars}>
        {BAR_DBM.map((weakest, bar) => (
          <View
            key={weakest}
            style={[styles.bar, { height: 6 + 4 * bar, backgroundColor: bar < bars ? secondary : outline }]}
          />
        ))}
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tile,
    minHeight: size.row,
    paddingHorizontal: space.card,
  },
  bars: { alignItems: 'flex-end' },
  bar: { width: 4, borderRadius: 1 },
});
