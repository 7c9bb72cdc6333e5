import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Page } from '@/components/shell/Page';
import { PageHeader } from '@/components/shell/PageHeader';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, IconWell, RowCard, TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Confirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { CountBadge, Dot, ProgressBar, Working } from '@/components/ui/Marks';
import { Overlay } from '@/components/ui/Overlay';
import { Strip } from '@/components/ui/Strip';
import { Toggle } from '@/components/ui/Toggle';
import { goBack } from '@/store/navigation';
import { typography, type TextVariant } from '@/theme/typography';

const TONES = ['neutral', 'blue', 'green', 'amber', 'red'] as const;
const LOOKS = ['main', 'outline', 'quiet', 'warning', 'danger'] as const;

/** Every shared widget in each of its states, for development. */
export function Gallery(): ReactElement {
  const [on, setOn] = useState(true);
  const [confirming, setConfirming] = useState(false);
  const { control } = useForm({ defaultValues: { secret: 'a secret' } });
  const close = (): void => setConfirming(false);
  return (
    <Page pushed header={<PageHeader title="Widgets" onBack={goBack} />}>
      <Card>
        {(Object.keys(typography) as TextVariant[]).map((variant) => (
          <AppText key={variant} variant={variant}>
            {variant}
          </AppText>
        ))}
      </Card>
      {LOOKS.map((look) => (
        <Row key={look}>
          <Button look={look} icon={Bell} label={look} onPress={() => setConfirming(true)} />
          <Button look={look} label="disabled" disabled />
        </Row>
      ))}
      {TONES.map((tone) => (
        <Strip key={tone} tone={tone} title={tone} detail="A line of detail" onDismiss={close}>
          <Dot tone={tone} live={tone === 'green'} />
          <IconWell icon={Bell} tone={tone} />
          <Icon glyph={Bell} ink={tone} />
        </Strip>
      ))}
      <TitledCard icon={Bell} title="Marks" hint="Badges, chips and progress">
        <Row wrap>
          <CountBadge count={3} urgent={false} />
          <CountBadge count={120} urgent />
          <Chip role="checkbox" label="chip" checked={on} onPress={() => setOn(!on)} />
          <Chip role="checkbox" label="opposite" checked={!on} onPress={() => setOn(!on)} />
          <IconButton icon={Bell} label="icon button" />
        </Row>
        <ProgressBar percent={42} tone="green" label="progress" />
        <Working label="Working…" />
      </TitledCard>
      <RowCard>
        <ListRow
          title="A switch"
          hint="With an explanation"
          trailing={<Toggle label="A switch" value={on} onChange={setOn} />}
        />
        <ListRow title="A value" value="192.168.1.20" />
      </RowCard>
      <Field label="A field" aside="33/32" placeholder="Placeholder" error="An error" />
      <FormField control={control} name="secret" label="A password" secret />
      <EmptyState icon={Bell} title="Nothing here" hint="What to do next" />
      {confirming && (
        <Overlay label="A confirm" anchor="center" onClose={close}>
          <Confirm
            icon={Trash}
            question="A question?"
            consequence="Its consequence."
            confirmLabel="The action"
            onConfirm={close}
            onCancel={close}
          />
        </Overlay>
      )}
    </Page>
  );
}
