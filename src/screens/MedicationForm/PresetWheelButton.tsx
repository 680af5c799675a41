import { useState } from 'react';

import { AppDialog } from '~/components/AppDialog';
import { Button } from '~/components/Button';
import { getText } from '~/i18n/getText';

import { PresetPicker } from './PresetPicker';

/** Opens the preset picker in a dialog, and reports the choice on Done. */
export function PresetWheelButton({ onChange }: { onChange: (name: string) => void }) {
  /** The name in the open picker, or null while it is closed. */
  const [draft, setDraft] = useState<string | null>(null);
  const closePicker = () => setDraft(null);

  function confirmDraft() {
    closePicker();
    if (draft) onChange(draft);
  }

  return (
    <>
      <Button
        tone="tonal"
        shape="compact"
        icon="list"
        label={getText('medications.form.presetPicker')}
        onPress={() => setDraft('')}
      />
      {draft !== null && (
        <AppDialog
          title={getText('medications.form.presetTitle')}
          onDismiss={closePicker}
          actions={[
            { label: getText('common.done'), onPress: confirmDraft },
            { label: getText('common.cancel'), tone: 'text', onPress: closePicker },
          ]}
        >
          <PresetPicker value={draft} onChange={setDraft} />
        </AppDialog>
      )}
    </>
  );
}
