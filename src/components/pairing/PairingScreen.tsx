import { useEffect, type ReactElement } from 'react';
import { NameForm } from '@/components/naming/NameForm';
import { openTab } from '@/store/navigation';
import { usePairing, usePhoneSsid } from '@/store/pairing';
import { RobotScope } from '@/store/robot';
import { pairingText } from '@/text/pairing';
import { ExistingStep } from './ExistingStep';
import { PairingOutcome } from './PairingOutcome';
import { PrepareStep } from './PrepareStep';
import { ProveStep } from './ProveStep';
import { StepPage } from './StepPage';
import { WifiSteps } from './WifiSteps';

const finish = (): void => openTab('/');

export function PairingScreen({ knownRobotId }: { knownRobotId?: string }): ReactElement | null {
  const { flow, state } = usePairing(knownRobotId !== undefined);
  const phoneSsid = usePhoneSsid();
  const { step } = state;
  useEffect(() => void (step.name === 'done' && finish()), [step.name]);

  switch (step.name) {
    case 'prepare':
      return <PrepareStep flow={flow} />;
    case 'find': {
      const { working, ...text } = pairingText.find;
      return (
        <StepPage number={2} {...text} onBack={() => flow.goTo({ name: 'prepare' })}>
          <PairingOutcome state={state} workingLabel={working} onRetry={() => void flow.findNewRobot()} />
        </StepPage>
      );
    }
    case 'wifi':
    case 'join':
      return <WifiSteps flow={flow} state={state} step={step} phoneSsid={phoneSsid} />;
    case 'existing':
      return <ExistingStep flow={flow} state={state} knownRobotId={knownRobotId} />;
    case 'prove':
      return <ProveStep flow={flow} state={state} robot={step.robot} />;
    case 'name':
      return (
        <StepPage number={5} {...pairingText.name} onBack={finish}>
          <RobotScope robotId={step.robotId}>
            <NameForm onSaved={finish} />
          </RobotScope>
        </StepPage>
      );
    case 'done':
      return null;
  }
}
