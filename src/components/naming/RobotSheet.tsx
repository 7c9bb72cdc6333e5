import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { layout, Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { useActiveRobotId, useHousehold, useHouseholdState } from '@/store/household';
import { RobotScope } from '@/store/robot';
import { namingText } from '@/text/naming';
import { words } from '@/text/words';
import { NameForm } from './NameForm';
import { RobotRow } from './RobotRow';

/** Under the name on Home: the robots, renaming in place, and the way to add one. */
export function RobotSheet({ onClose }: { onClose(): void }): ReactElement {
  const household = useHousehold();
  const activeId = useActiveRobotId();
  const robotIds = useHouseholdState(useShallow(({ robots }) => [...robots.keys()]));
  // With one robot there is nothing to choose, so a tap on its name goes straight to renaming it.
  const [renamingId, setRenamingId] = useState(robotIds.length === 1 ? robotIds[0] : null);
  const closeAnd = (then: () => void) => () => {
    onClose();
    then();
  };
  const isAlone = robotIds.length === 1;
  const title = isAlone && renamingId ? namingText.renameRobot : namingText.sheetTitle;
  return (
    <Overlay label={title} anchor="header" onClose={onClose} holdsInput={renamingId !== null}>
      <Row>
        <AppText variant="dialog" role="heading" style={layout.fill}>
          {title}
        </AppText>
        <IconButton icon={X} label={words.close} onPress={onClose} />
      </Row>
      {robotIds.map((id) => (
        <RobotScope key={id} robotId={id}>
          {id === renamingId ? (
            <NameForm onSaved={onClose} onCancel={isAlone ? onClose : () => setRenamingId(null)} />
          ) : (
            <RobotRow
              isCurrent={id === activeId}
              onSelect={closeAnd(() => household.select(id))}
              onRename={() => setRenamingId(id)}
            />
          )}
        </RobotScope>
      ))}
      <Button
        look="quiet"
        icon={Plus}
        label={words.addRobot}
        onPress={closeAnd(() => router.push('/pair'))}
      />
    </Overlay>
  );
}
