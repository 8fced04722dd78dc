import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from './Choice.js';
import { Dialog } from './Dialog.js';
import { PickerField } from './TextField.js';

/** Chooses one of `options`, each `{ value, label, hint? }`, from a list that opens on a tap. */
export function OptionField({ label, options, value, placeholder = '', onChange, style }) {
  const [isOpen, setOpen] = useState(false);
  const choose = (option) => {
    setOpen(false);
    onChange(option.value);
  };
  return (
    <>
      <PickerField
        label={label}
        value={options.find((option) => option.value === value)?.label ?? placeholder}
        style={style}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <View>
            {options.map((option) => (
              <ChoiceRow
                key={option.value}
                label={option.label}
                hint={option.hint}
                selected={option.value === value}
                onPress={() => choose(option)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
