import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard, TitledCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Working } from '@/components/ui/Marks';
import { readAddress } from '@/lib/link/address';
import type { PairingFlow, PairingState } from '@/lib/pairing/pairing-flow';
import type { Candidate } from '@/lib/pairing/recognise';
import { useHouseholdState } from '@/store/household';
import { goBack } from '@/store/navigation';
import { useRobotsNearby } from '@/store/pairing';
import { shownName } from '@/text/naming';
import { ADDRESS_PROBLEM_TEXT, pairingText } from '@/text/pairing';
import { PairingOutcome } from './PairingOutcome';
import { StepPage } from './StepPage';

const text = pairingText.existing;

interface Props {
  flow: PairingFlow;
  state: PairingState;
  /** The paired robot that is being found or paired again. */
  knownRobotId?: string;
}

function checkAddress(typed: string): string | undefined {
  const reading = readAddress(typed);
  return 'problem' in reading ? ADDRESS_PROBLEM_TEXT[reading.problem] : undefined;
}

export function ExistingStep({ flow, state, knownRobotId }: Props): ReactElement {
  const { robots, searching, searchAgain } = useRobotsNearby();
  const lastAddress = useHouseholdState(
    (household) => household.robots.get(knownRobotId ?? '')?.profile.address,
  );
  const { control, handleSubmit } = useForm({ defaultValues: { address: lastAddress ?? '' } });
  const [attempt, setAttempt] = useState({ address: '', typed: false });

  const connect = (address: string, typed: boolean): void => {
    const reading = readAddress(address);
    setAttempt({ address, typed });
    if ('host' in reading) void flow.connectTo(reading, typed ? knownRobotId : undefined);
  };
  const submit = (): void => void handleSubmit(({ address }) => connect(address, true))();
  const outcome = (
    <PairingOutcome
      state={state}
      workingLabel={text.working}
      onRetry={attempt.typed ? submit : () => connect(attempt.address, false)}
    />
  );

  return (
    <StepPage
      heading={text.heading}
      help={text.help}
      onBack={knownRobotId ? goBack : () => flow.goTo({ name: 'prepare' })}
      footer={outcome}
    >
      <TitledCard icon={Radar} title={text.found}>
        {robots.length > 0 && (
          <RowCard>
            {robots.map((robot) => (
              <FoundRobot key={robot.address} robot={robot} onPress={() => connect(robot.address, false)} />
            ))}
          </RowCard>
        )}
        {!searching && robots.length === 0 && (
          <AppText variant="small" ink="secondary">
            {text.none}
          </AppText>
        )}
        {searching ? (
          <Working label={text.searching} />
        ) : (
          <Button label={text.searchAgain} onPress={searchAgain} />
        )}
      </TitledCard>
      <TitledCard icon={Keyboard} title={text.typed} hint={text.typedHint}>
        <FormField
          control={control}
          name="address"
          label={text.address}
          check={checkAddress}
          placeholder="192.168.1.20"
          inputMode="url"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button look="main" label={text.connect} disabled={state.working} onPress={submit} />
      </TitledCard>
    </StepPage>
  );
}

function FoundRobot({
  robot: { identity, address },
  onPress,
}: {
  robot: Candidate;
  onPress(): void;
}): ReactElement {
  const profile = useHouseholdState(({ robots }) => robots.get(identity.serial ?? '')?.profile);
  return (
    <ListRow
      title={(identity.serial && identity.model) || (identity.serial ?? text.locked)}
      value={address}
      hint={profile && text.known(shownName(profile))}
      trailing={<Icon glyph={ChevronRight} ink="faint" />}
      onPress={onPress}
    />
  );
}
