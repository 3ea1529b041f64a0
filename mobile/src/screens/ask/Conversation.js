import { LIMITS, vehicleName } from '@tracker/shared';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Chip } from '../../components/Choices';
import { GuidanceNote } from '../../components/CodeAdvice';
import EmptyState from '../../components/EmptyState';
import { TextBox } from '../../components/Field';
import IconAction from '../../components/IconAction';
import Line, { Grow } from '../../components/Line';
import Loadable from '../../components/Loadable';
import Notice, { ErrorNotice } from '../../components/Notice';
import Quiet from '../../components/Quiet';
import useRefresh from '../../hooks/useRefresh';
import { useChat } from '../../stores/chat';
import { useIsOnline } from '../../stores/live';
import { space } from '../../theme';
import { Answer, Question } from './Bubbles';

const EXAMPLES = ['How is my car doing?', 'When is my next oil change?', 'My brakes squeal'];

export default function Conversation({ vehicle, draft, setDraft }) {
  const { histories, pending: anyPending, load, ask, retry } = useChat((state) => state);
  const request = useRefresh(() => load(vehicle.id));
  const isOnline = useIsOnline();
  const scroller = useRef(null);
  const lastQuestionY = useRef(0);

  const pending = anyPending?.vehicleId === vehicle.id ? anyPending : null;
  const history = histories[vehicle.id] ?? (pending && []);
  const canAsk = isOnline && (!pending || Boolean(pending.error));

  function submit() {
    if (!canAsk || !draft.trim()) return;
    ask(vehicle.id, draft.trim());
    setDraft('');
  }

  // An answer is read from its top, where "Stop driving" would be, so that is what stays in view.
  const showLastQuestion = () =>
    scroller.current?.scrollTo({ y: lastQuestionY.current, animated: false });
  function markLastQuestion({ nativeEvent }) {
    lastQuestionY.current = Math.max(0, nativeEvent.layout.y - space.s);
    showLastQuestion();
  }
  const lastQuestionId = pending?.id ?? history?.at(-2)?.id;
  const question = ({ id, text }) => (
    <View
      key={`${id} ${id === lastQuestionId}`}
      onLayout={id === lastQuestionId ? markLastQuestion : undefined}
    >
      <Question text={text} />
    </View>
  );

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        aria-label="Conversation"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
        onContentSizeChange={showLastQuestion}
      >
        <Loadable data={history} request={request}>
          {() =>
            history.length === 0 && !pending ? (
              <EmptyState
                icon="chat-question"
                title={`Ask about ${vehicleName(vehicle)}`}
                message="A code, a light, a noise or a smell, what is due, or what it may cost."
              >
                {EXAMPLES.map((text) => (
                  <Chip
                    key={text}
                    label={text}
                    disabled={!canAsk}
                    onPress={() => ask(vehicle.id, text)}
                  />
                ))}
              </EmptyState>
            ) : (
              <>
                <GuidanceNote />
                {history.map((message) =>
                  message.role === 'user' ? (
                    question(message)
                  ) : (
                    <Answer key={message.id} text={message.text} />
                  ),
                )}
              </>
            )
          }
        </Loadable>
        {pending && question(pending)}
        {Boolean(pending?.answer) && <Answer text={pending.answer} />}
        {pending && !pending.error && (
          <Line>
            <ActivityIndicator size={16} aria-label="Typing" />
            <Quiet>Typing…</Quiet>
          </Line>
        )}
        {pending?.error && (
          <ErrorNotice
            error={{ message: pending.error }}
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
      </ScrollView>
      <View style={styles.composer}>
        {!isOnline && (
          <Notice tone="neutral" icon="cloud-off-outline">
            Ask needs a connection. The Warning-Light Library works without one.
          </Notice>
        )}
        <Line>
          <Grow>
            <TextBox
              label="Your question"
              value={draft}
              onChangeText={setDraft}
              onSubmitEditing={submit}
              readOnly={!isOnline}
              maxLength={LIMITS.questionLength}
              returnKeyType="send"
              submitBehavior="submit"
            />
          </Grow>
          <IconAction
            icon="send"
            label="Send"
            disabled={!canAsk || !draft.trim()}
            onPress={submit}
          />
        </Line>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flexGrow: 1, padding: space.l, paddingTop: space.xs, gap: space.m },
  composer: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.s },
});
