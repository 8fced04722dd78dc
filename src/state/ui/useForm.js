import { useRef, useState } from 'react';
import { validate } from '../../rules/validation.js';
import { fieldMessage } from './errorMessage.js';

/** A field that holds a list, as Tags does, shows the first error of any entry. */
const errorAt = (errors, name) =>
  errors[Object.keys(errors).find((path) => path === name || path.startsWith(`${name}.`))];

/** A form's values, by field name, checked against a schema of rules/ on submit and after it. */
export function useForm(schema, initialValues, toInput = (values) => values) {
  const [saved, setSaved] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const inputs = useRef({});
  const errors = (showsErrors && validate(schema, toInput(values)).errors) || {};
  const set = (name, value) => setValues((current) => ({ ...current, [name]: value }));
  const focus = (name) => inputs.current[name]?.focus();

  return {
    values,
    errors,
    set,
    focus,
    isDirty: Object.keys(values).some((name) => values[name] !== saved[name]),

    /** The part of a submitted value that the user changed, so that saving undoes no synced edit. */
    changesIn(value) {
      const before = toInput(saved);
      const now = toInput(values);
      const isChanged = ([name]) => JSON.stringify(now[name]) !== JSON.stringify(before[name]);
      return Object.fromEntries(Object.entries(value).filter(isChanged));
    },

    /** The props of a TextField. */
    field: (name) => ({
      ref(input) {
        inputs.current[name] = input;
      },
      value: values[name],
      error: fieldMessage(errorAt(errors, name)),
      onChangeText: (text) => set(name, text),
    }),

    /** Hands over the cleaned value, or shows the errors and goes to the first. */
    submit(onValid) {
      const result = validate(schema, toInput(values));
      if (result.value) return onValid(result.value);
      setShowsErrors(true);
      focus(Object.keys(values).find((name) => errorAt(result.errors, name)));
    },

    reset(nextValues) {
      setSaved(nextValues);
      setValues(nextValues);
      setShowsErrors(false);
    },
  };
}
