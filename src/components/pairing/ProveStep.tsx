import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import type { PairingFlow, PairingState } from '@/lib/pairing/pairing-flow';
import type { Candidate } from '@/lib/pairing/recognise';
import { pairingText, PROOF_TEXT } from '@/text/pairing';
import { PairingOutcome } from './PairingOutcome';
import { StepPage } from './StepPage';

const text = pairingText.prove;
const required = (typed: string): string | undefined => (typed.trim() === '' ? text.required : undefined);

/** What the robot asks of its owner before it lets a phone in. */
export function ProveStep({
  flow,
  state,
  robot,
}: {
  flow: PairingFlow;
  state: PairingState;
  robot: Candidate;
}): ReactElement {
  const { proof } = robot.driver;
  const { control, handleSubmit } = useForm({ defaultValues: { username: '', password: '' } });
  const submit = (): void =>
    void (proof === 'button' ? flow.prove(robot) : handleSubmit((secret) => flow.prove(robot, secret))());
  const isLogin = proof === 'login';
  return (
    <StepPage
      {...PROOF_TEXT[proof]}
      onBack={() => flow.goTo({ name: 'existing' })}
      footer={
        proof !== 'button' && (
          <Button
            look="main"
            label={pairingText.existing.connect}
            disabled={state.working}
            onPress={submit}
          />
        )
      }
    >
      {isLogin && (
        <FormField
          control={control}
          name="username"
          label={text.username}
          check={required}
          autoComplete="username"
        />
      )}
      {proof !== 'button' && (
        <FormField
          control={control}
          name="password"
          label={isLogin ? text.password : text.code}
          secret={isLogin}
          check={required}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
      <PairingOutcome state={state} workingLabel={pairingText.existing.working} onRetry={submit} />
    </StepPage>
  );
}
