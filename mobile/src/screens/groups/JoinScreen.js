import { findInvite, inviteSchema } from '@tracker/shared';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Field from '../../components/Field';
import Notice, { ErrorNotice } from '../../components/Notice';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Submit from '../../components/Submit';
import useAction from '../../hooks/useAction';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useAccount } from '../../stores/accountStore';
import { showToast } from '../../stores/feedback';
import { useGroups } from '../../stores/groups';
import WhatIsShared from './WhatIsShared';

export default function JoinScreen({ navigation, route }) {
  const { serverUrl } = useAccount();
  const previewInvite = useGroups((state) => state.previewInvite);
  const join = useGroups((state) => state.join);
  const [invite, setInvite] = useState(null);
  const joining = useAction();
  const form = useSchemaForm(inviteSchema, { code: route.params.code ?? '' }, async ({ code }) =>
    setInvite({ code, ...(await previewInvite(code)) }),
  );

  function takeCode(typed) {
    const link = findInvite(typed);
    form.change('code', link?.code ?? typed);
    if (link && link.serverUrl !== serverUrl)
      showToast(`That invite names another address: ${link.serverUrl}`);
  }

  async function agree() {
    const group = await join(invite.code);
    navigation.replace('GroupMap', { groupId: group.id });
  }

  if (!invite) {
    return (
      <Screen title="Join a Group">
        <Field
          form={form}
          name="code"
          label="Invite code"
          hint="Eight letters and digits, or paste the whole invite."
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={takeCode}
          onSubmitEditing={form.submit}
        />
        <Submit form={form}>Continue</Submit>
        <Quiet>Nothing is shared until you agree on the next screen.</Quiet>
      </Screen>
    );
  }
  return (
    <Screen title={`Join ${invite.name}?`}>
      {invite.isMember && <Notice>You are in this group already.</Notice>}
      <Text variant="titleMedium">These people, and anyone who joins later</Text>
      <Card flush>
        {invite.members.map((member, place) => (
          <Row
            key={place}
            left={<Avatar name={member.displayName} place={place} />}
            title={member.displayName}
            detail={member.role === 'organizer' && 'Organizer'}
          />
        ))}
      </Card>
      <Text variant="titleMedium">will see</Text>
      <WhatIsShared />
      <ErrorNotice error={joining.error} />
      <Action kind="main" busy={joining.busy} onPress={() => joining.run(agree)}>
        Agree and join
      </Action>
      <Action kind="plain" onPress={navigation.goBack}>
        Not now
      </Action>
    </Screen>
  );
}
