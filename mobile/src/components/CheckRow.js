import Row from './Row';

export default function CheckRow({ isMet, ...row }) {
  return <Row icon={isMet ? 'check-circle' : 'alert'} tone={isMet ? 'good' : 'warning'} {...row} />;
}
