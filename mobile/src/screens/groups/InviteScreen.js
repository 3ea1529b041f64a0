import { INVITE_LIFETIME, inviteLink, LIMITS, spellInviteCode, spellSpan } from '@tracker/shared';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import Card from '../../components/Card';
import Notice, { ErrorNotice } from '../../components/Notice';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import withGroup from '../../components/withGroup';
import useAction from '../../hooks/useAction';
import useServerNow from '../../hooks/useServerNow';
import { shareText } from '../../services/platform/share';
import { useAccount } from '../../stores/accountStore';
import { showToast } from '../../stores/feedback';
import { useGroups } from '../../stores/groups';
import { formatMoment } from '../../wording/time';

export default withGroup(function InviteScreen({ group }) {
  const { serverUrl } = useAccount();
  const renewInvite = useGroups((state) => state.renewInvite);
  const { run, busy, error } = useAction();
  const isValid = Date.parse(group.inviteExpiresAt) > useServerNow();

  async function share() {
    const message = `Join ${group.name} on Family Tracker. Open this link, or paste it into the app:\n${inviteLink(serverUrl, group.inviteCode)}\nCode: ${spellInviteCode(group.inviteCode)}`;
    if ((await shareText(message)) === 'copied')
      showToast('The invite is copied. Paste it into a message.');
  }

  return (
    <Screen title="Invite">
      {group.members.length >= LIMITS.membersPerGroup && (
        <Notice tone="warning">This group is full, at {LIMITS.membersPerGroup} members.</Notice>
      )}
      {isValid ? (
        <>
          <Card>
            <Text selectable testID="invite-code" variant="displaySmall" style={styles.centered}>
              {spellInviteCode(group.inviteCode)}
            </Text>
            <Quiet selectable style={styles.centered}>
              On {serverUrl}
              {'\n'}Ends: {formatMoment(group.inviteExpiresAt)}
            </Quiet>
          </Card>
          <Text variant="bodyLarge">
            Anyone with this code can join {group.name} and see where its members are, so send it
            only to people you trust.
          </Text>
          <Action kind="main" icon="share-variant" onPress={() => run(share, 'share')}>
            Share the invite
          </Action>
        </>
      ) : (
        <Notice icon="timer-off-outline">
          The last code has expired. A new one lasts {spellSpan(INVITE_LIFETIME)}.
        </Notice>
      )}
      <ErrorNotice error={error} />
      <Action
        kind={isValid ? 'plain' : 'main'}
        busy={busy === 'renew'}
        onPress={() => run(() => renewInvite(group.id), 'renew')}
      >
        Make a new code
      </Action>
    </Screen>
  );
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
