import { StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';
import { useFeedback } from '../stores/feedback';
import Sheet from './Sheet';

export default function FeedbackHost() {
  const { toast, question, barHeight } = useFeedback();
  return (
    <>
      {question && (
        <Sheet
          title={question.title}
          dismissLabel={question.refusal}
          onDismiss={() => question.answer(false)}
          action={{ label: question.action, kind: 'danger', onPress: () => question.answer(true) }}
        >
          <Text variant="bodyLarge">{question.message}</Text>
        </Sheet>
      )}
      {toast && (
        <Snackbar
          key={toast.message}
          visible
          duration={4000}
          onDismiss={() => useFeedback.setState({ toast: null })}
          wrapperStyle={[styles.toast, { bottom: barHeight }]}
        >
          {toast.message}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: { pointerEvents: 'none' },
});
