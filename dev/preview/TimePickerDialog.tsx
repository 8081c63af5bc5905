import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';

import { parseTypedTime } from './phoneTime';
import type { TimePickerRequest } from './previewStore';

/** Stands in for Android's time picker, which has no web implementation. */
export function TimePickerDialog({ initialTime, resolve }: TimePickerRequest): ReactNode {
  const [text, setText] = useState(initialTime);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const time = parseTypedTime(text);

  function submitTime(): void {
    setWasSubmitted(true);
    if (time) resolve(time);
  }

  return (
    <Dialog
      visible
      title="Select time"
      onDismiss={() => resolve(null)}
      actions={
        <>
          <Button label="Cancel" variant="text" onPress={() => resolve(null)} />
          <Button label="OK" variant="text" onPress={submitTime} />
        </>
      }
    >
      <TextField
        label="24-hour time"
        value={text}
        error={wasSubmitted && !time ? 'Enter a time such as 06:45' : null}
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submitTime}
      />
    </Dialog>
  );
}
