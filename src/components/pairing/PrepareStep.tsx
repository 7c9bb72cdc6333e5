import CircleDot from 'lucide-react-native/icons/circle-dot';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import type { PairingFlow } from '@/lib/pairing/pairing-flow';
import { systemSettings } from '@/lib/platform/system-settings';
import { goBack } from '@/store/navigation';
import { pairingText } from '@/text/pairing';
import { StepPage } from './StepPage';

const text = pairingText.prepare;

export function PrepareStep({ flow }: { flow: PairingFlow }): ReactElement {
  const footer = (
    <>
      <Button look="main" label={text.next} onPress={() => void flow.findNewRobot()} />
      <Button label={text.existing} onPress={() => flow.goTo({ name: 'existing' })} />
    </>
  );
  return (
    <StepPage number={1} heading={text.heading} help={text.help} onBack={goBack} footer={footer}>
      <TitledCard icon={CircleDot} title={text.mode} hint={text.modeHint} />
      <TitledCard icon={Wifi} title={text.join} hint={text.joinHint}>
        {systemSettings.wifi && <Button label={text.openWifi} onPress={systemSettings.wifi} />}
      </TitledCard>
    </StepPage>
  );
}
