import { create } from 'zustand';

export const useFeedback = create(() => ({ toast: null, question: null, barHeight: 0 }));

export const showToast = (message) => useFeedback.setState({ toast: { message } });

/** Asks `{title, message, action}` in a dialog, and gives whether the user agreed. */
export const confirm = (question) =>
  new Promise((resolve) => {
    function answer(isAgreed) {
      useFeedback.setState({ question: null });
      resolve(isAgreed);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });
