import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { networkNamed, networksToList } from '@/lib/pairing/networks';
import type { PairingFlow, PairingState, PairingStep } from '@/lib/pairing/pairing-flow';
import { toPlainLine } from '@/lib/robot/plain-text';
import { pairingText } from '@/text/pairing';
import { NetworkRow } from './NetworkRow';
import { PairingOutcome } from './PairingOutcome';
import { StepPage } from './StepPage';

interface Props {
  flow: PairingFlow;
  state: PairingState;
  step: Extract<PairingStep, { networks: unknown }>;
  /** The network that the phone was on when pairing began. */
  phoneSsid: string | null;
}

/** Steps 3 and 4. They share the form, so that Retry comes back to what was typed. The password lives only here. */
export function WifiSteps({ flow, state, step, phoneSsid }: Props): ReactElement {
  const { robot, networks } = step;
  const { control, handleSubmit, setValue, getValues } = useForm({
    defaultValues: { ssid: networks.find(({ ssid }) => ssid === phoneSsid)?.ssid ?? '', password: '' },
  });
  const typedSsid = useWatch({ control, name: 'ssid' });
  const chosen = networkNamed(typedSsid, networks);
  const ssid = chosen?.ssid ?? typedSsid.trim();
  const send = (): void => void flow.join(robot, networks, { ssid, password: getValues('password') });
  const edit = (): void => flow.goTo({ name: 'wifi', robot, networks });

  if (step.name === 'join') {
    const { heading, help, working } = pairingText.join;
    const isWorthResending = state.problem?.kind === 'timeout' || state.problem?.kind === 'not_pairing';
    return (
      <StepPage number={4} heading={heading} help={help(toPlainLine(ssid))} onBack={edit}>
        <PairingOutcome state={state} workingLabel={working} onRetry={isWorthResending ? send : edit} />
      </StepPage>
    );
  }

  const text = pairingText.wifi;
  const submit = (): void => void handleSubmit(send)();
  // Once one is chosen the list folds away, so that the password field is in view.
  const listed = chosen ? [chosen] : networksToList(networks);
  return (
    <StepPage
      number={3}
      heading={text.heading}
      help={text.help(robot.identity.model)}
      onBack={() => flow.goTo({ name: 'prepare' })}
      footer={<Button look="main" label={text.send} onPress={submit} />}
    >
      {listed.length > 0 && (
        <RowCard>
          {listed.map((network) => (
            <NetworkRow
              key={network.ssid}
              network={network}
              chosen={chosen !== undefined}
              onChoose={() => setValue('ssid', network.ssid, { shouldValidate: true })}
            />
          ))}
          {chosen && <Button look="quiet" label={text.chooseAnother} onPress={() => setValue('ssid', '')} />}
        </RowCard>
      )}
      <FormField
        control={control}
        name="ssid"
        label={text.name}
        check={(name) => (name.trim() === '' ? text.noName : undefined)}
      />
      <FormField
        control={control}
        name="password"
        secret
        label={text.password}
        check={(password) => (password === '' && chosen?.secured ? text.noPassword : undefined)}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </StepPage>
  );
}
