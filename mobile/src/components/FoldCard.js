import { useState } from 'react';
import Card from './Card';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Line from './Line';
import Row from './Row';

/** A card that folds open, with a count, and an "Add …" row when `add` is `{label, onPress}`. */
export default function FoldCard({ count, add, startsOpen = false, children, ...heading }) {
  const [choice, setChoice] = useState(null);
  const isOpen = choice ?? startsOpen;
  return (
    <Card flush>
      <Row
        {...heading}
        aria-expanded={isOpen}
        onPress={() => setChoice(!isOpen)}
        right={
          <Line>
            {count != null && <CountBadge count={count} />}
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
          </Line>
        }
      />
      {isOpen && children}
      {isOpen && add && <Row icon="plus" title={add.label} onPress={add.onPress} right={null} />}
    </Card>
  );
}
