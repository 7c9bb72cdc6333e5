import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NameForm } from '@/components/naming/NameForm';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { DEMO_ADDRESS } from '@/lib/stand-in/demo-identity';
import { useRobot, useRobotName } from '@/store/robot';
import { dotted } from '@/text/format';
import { homeText } from '@/text/home';
import { NAME_STATE_TEXT, namingText } from '@/text/naming';
import { settingsText } from '@/text/settings';
import { space } from '@/theme/metrics';

export function RobotSettings(): ReactElement {
  const name = useRobotName();
  const { nameState, model, firmwareVersion, address } = useRobot(({ profile }) => profile);
  const [renaming, setRenaming] = useState(false);
  const close = (): void => setRenaming(false);
  return (
    <RowCard>
      {renaming ? (
        <View style={{ padding: space.card }}>
          <NameForm onSaved={close} onCancel={close} />
        </View>
      ) : (
        <ListRow
          title={namingText.renameRobot}
          hint={dotted(name, NAME_STATE_TEXT[nameState])}
          trailing={<Icon glyph={Pencil} ink="faint" />}
          onPress={() => setRenaming(true)}
        />
      )}
      <ListRow title={settingsText.model} value={model || settingsText.notReported} />
      <ListRow title={settingsText.firmware} value={firmwareVersion || settingsText.notReported} />
      <ListRow
        title={settingsText.address}
        value={address === DEMO_ADDRESS ? homeText.demo : address.replace(/:80$/, '')}
      />
    </RowCard>
  );
}
