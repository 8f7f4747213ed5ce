import CloudOff from 'lucide-react-native/icons/cloud-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { OpenInvitation } from './components/OpenInvitation';
import { useInviteState } from './useInviteState';

function Failure({ invite }) {
  const { reason, message } = invite.openError;
  const remedy =
    reason === 'pair_limit'
      ? { icon: Users, action: { label: 'See your partners', onPress: invite.showPairs } }
      : { icon: CloudOff, action: { label: 'Try again', onPress: invite.open } };
  return <EmptyState title="Couldn't make a code" hint={message} {...remedy} />;
}

function Body({ invite }) {
  switch (invite.phase) {
    case 'opening':
      return <Loading text="Making your code…" />;
    case 'failed':
      return <Failure invite={invite} />;
    case 'open':
      return <OpenInvitation invite={invite} />;
    case 'accepted':
      return <Loading text={`${invite.partnerName} joined!`} />;
    default:
      return (
        <EmptyState
          icon={TimerOff}
          title={invite.phase === 'expired' ? 'This code has expired' : 'This code no longer works'}
          hint="Make a new one and give it to your partner."
          action={{ label: 'New code', onPress: invite.open }}
        />
      );
  }
}

function Invite({ sketchId }) {
  const invite = useInviteState(sketchId);
  const banner = invite.phase === 'open' && invite.isOutOfTouch && (
    <Banner tone="warning" icon={WifiOff} text="No connection. Your code still works." />
  );
  return (
    <Screen back scroll narrow title="Invite" banner={banner}>
      <Body invite={invite} />
    </Screen>
  );
}

export default function InviteScreen({ route }) {
  return (
    <SignedInOnly>
      <Invite sketchId={route.params?.sketchId} />
    </SignedInOnly>
  );
}
