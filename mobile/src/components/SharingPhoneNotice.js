import useAction from '../hooks/useAction';
import { useSharingPhoneName, useSignIns } from '../stores/signIns';
import { sharingPhoneWords } from '../wording/sharingPhone';
import Notice, { ErrorNotice } from './Notice';

/** For a phone that does not share: says which does, and offers to take over. */
export default function SharingPhoneNotice() {
  const name = useSharingPhoneName();
  const shareFromHere = useSignIns((state) => state.shareFromHere);
  const { run, busy, error } = useAction();
  const { title, detail } = sharingPhoneWords(name);
  return (
    <>
      <Notice
        tone={name ? 'info' : 'warning'}
        icon="cellphone-marker"
        title={title}
        action={{ label: 'Share from this phone', busy, onPress: () => run(shareFromHere) }}
      >
        {detail}
      </Notice>
      <ErrorNotice error={error} />
    </>
  );
}
