import { memberName } from '@tracker/shared';
import { ChoiceField } from './Choices';

/** A form's choice of one of these members, or of several if its value is a list. */
export default function MemberChoice({ members, ...field }) {
  const options = members.map((member) => ({ value: member.userId, label: memberName(member) }));
  return <ChoiceField {...field} options={options} />;
}
