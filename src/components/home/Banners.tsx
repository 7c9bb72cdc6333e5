import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SeeOnMap } from '@/components/messages/SeeOnMap';
import { Button } from '@/components/ui/Button';
import { Strip } from '@/components/ui/Strip';
import { standingEpisodeOf, standingProblemOf } from '@/lib/messages/standing-problem';
import { systemSettings } from '@/lib/platform/system-settings';
import { DEMO_SERIAL } from '@/lib/stand-in/demo-identity';
import { useIsConnected, useRobot, useRobotName, useSession } from '@/store/robot';
import { faultDetail, faultTitle, faultTone } from '@/text/faults';
import { homeText } from '@/text/home';
import { linkText, troubleText } from '@/text/link';
import { awaySummary, messageText } from '@/text/messages';
import { words } from '@/text/words';

/** What stands now, most pressing first. Only the summary can be dismissed. */
export function Banners(): ReactElement {
  const isDemo = useSession().slot.id === DEMO_SERIAL;
  return (
    <>
      <LinkBanner />
      <FaultBanner />
      <AwayBanner />
      {isDemo && <Strip tone="blue" icon={FlaskConical} title={homeText.demo} />}
    </>
  );
}

function LinkBanner(): ReactElement | null {
  const { link, slot } = useSession();
  const name = useRobotName();
  const reason = useRobot((robot) => robot.link.reason);
  if (!reason) return null;
  const { title, detail } = troubleText(reason, name);
  const openPairing = (): void => router.push({ pathname: '/pair', params: { robot: slot.id } });
  if (reason === 'pair_again') {
    return (
      <Strip testID="link-banner" tone="red" icon={KeyRound} title={title} detail={detail}>
        <Button label={linkText.pairAgain} onPress={openPairing} />
      </Strip>
    );
  }
  // On iOS a denied permission looks just like a robot that does not answer.
  const openPermission = reason === 'no_answer' && systemSettings.localNetwork;
  return (
    <Strip
      testID="link-banner"
      tone="amber"
      icon={WifiOff}
      title={title}
      detail={openPermission ? `${detail} ${linkText.localNetworkHint}` : detail}
    >
      <Button label={words.retry} onPress={() => link.restart()} />
      {reason !== 'no_wifi' && reason !== 'busy' && (
        <Button label={linkText.enterAddress} onPress={openPairing} />
      )}
      {openPermission && <Button label={words.openSettings} onPress={openPermission} />}
    </Strip>
  );
}

function FaultBanner(): ReactElement | null {
  const { slot } = useSession();
  const live = useIsConnected();
  const fault = useRobot(useShallow(standingProblemOf));
  const row = useRobot(standingEpisodeOf);
  if (!fault) return null;
  const title = faultTitle(fault.code);
  const openCard = (): void =>
    router.push({ pathname: '/message', params: { robot: slot.id, id: row?.id ?? '' } });
  return (
    <Strip
      testID="fault-banner"
      tone={faultTone(fault.severity)}
      title={live ? title : homeText.whenLastSeen(title)}
      detail={faultDetail(fault)}
      onPress={openCard}
    >
      <Button label={homeText.whatToDo} onPress={openCard} />
      <SeeOnMap row={row} />
    </Strip>
  );
}

function AwayBanner(): ReactElement | null {
  const session = useSession();
  const summary = useRobot(
    useShallow((robot) => {
      if (!robot.away) return null;
      const { lines, tone } = awaySummary(robot);
      return { detail: lines.join('\n'), tone };
    }),
  );
  if (!summary?.detail) return null;
  return (
    <Strip
      testID="away-summary"
      {...summary}
      title={messageText.away}
      onPress={() => router.navigate('/history')}
      onDismiss={() => session.dismissAwayNews()}
    />
  );
}
