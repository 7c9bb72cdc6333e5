import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { KeptInView } from '@/components/ui/FormScroll';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Strip } from '@/components/ui/Strip';
import { isNameTaken, nextFreeName, readName } from '@/lib/robot/name';
import { useHouseholdState } from '@/store/household';
import { offerUndo } from '@/store/rename';
import { useSession } from '@/store/robot';
import { nameProblemText, namingText, shownName } from '@/text/naming';
import { words } from '@/text/words';
import { space } from '@/theme/metrics';

const COUNTER_FROM_LENGTH = 24;

interface Props {
  onSaved(): void;
  /** Left out at pairing, where there is no old name to go back to or undo. */
  onCancel?: () => void;
}

function checkName(typed: string): string | undefined {
  const { problem } = readName(typed);
  return problem ? nameProblemText(problem) : undefined;
}

/** The one field for a robot's name. What is typed is never cut, and is tidied only on saving. */
export function NameForm({ onSaved, onCancel }: Props): ReactElement {
  const session = useSession();
  const { control, handleSubmit, setValue, setError } = useForm({
    defaultValues: { name: session.slot.get().profile.name },
  });
  const otherNames = useHouseholdState(
    useShallow(({ robots }) =>
      [...robots.values()].flatMap(({ profile }) => (profile.id === session.slot.id ? [] : profile.name)),
    ),
  );
  const { name, length, problem } = readName(useWatch({ control, name: 'name' }));
  const freeName = !problem && isNameTaken(name, otherNames) ? nextFreeName(name, otherNames) : null;
  // An empty field is only a step on the way to a new name, so it is not an error until Save.
  const liveError = problem && problem.kind !== 'empty' ? { error: nameProblemText(problem) } : null;

  const save = handleSubmit(async (values) => {
    const formerName = session.slot.get().profile.name;
    if (!(await session.rename(values.name))) return setError('name', { message: namingText.notStored });
    if (onCancel) offerUndo(session, formerName);
    onSaved();
  });

  return (
    <Column gap={space.tile}>
      <FormField
        control={control}
        name="name"
        check={checkName}
        label={namingText.field}
        aside={length >= COUNTER_FROM_LENGTH ? namingText.counter(length) : undefined}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => void save()}
        {...liveError}
      />
      {freeName && (
        <Strip tone="amber" title={namingText.taken}>
          <Button
            label={namingText.offerFree(shownName({ name: freeName }))}
            onPress={() => setValue('name', freeName)}
          />
        </Strip>
      )}
      <KeptInView>
        <Row wrap>
          {onCancel && <Button label={words.cancel} onPress={onCancel} style={layout.share} />}
          <Button look="main" label={words.save} onPress={() => void save()} style={layout.share} />
        </Row>
      </KeptInView>
    </Column>
  );
}
