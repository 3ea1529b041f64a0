import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askBeforeClosing } from '../services/platform/leaving';
import { confirm } from '../stores/feedback';
import useSchemaForm from './useSchemaForm';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  action: 'Discard',
  refusal: 'Keep editing',
};

/**
 * A form that is a screen of its own: saving leaves it, and leaving with changes asks first.
 * `onSaved(saved)` navigates, if going back is not right. `leave(go)` leaves without asking.
 */
export default function useEditForm(schema, initial, save, onSaved) {
  const navigation = useNavigation();
  const isFinished = useRef(false);

  function leave(go = () => navigation.goBack()) {
    isFinished.current = true;
    go();
  }

  const form = useSchemaForm(schema, initial, async (...args) => {
    const saved = await save(...args);
    leave(onSaved && (() => onSaved(saved)));
  });

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (isFinished.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });

  useEffect(() => (form.isDirty ? askBeforeClosing() : undefined), [form.isDirty]);
  return { ...form, leave };
}

/** Only what was edited is saved, since the rest may have changed elsewhere meanwhile. */
export const editedOnly = (values, typed, initial) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => typed[name] !== initial[name]));
