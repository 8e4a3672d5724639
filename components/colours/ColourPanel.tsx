import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useDismissGuard } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { useOverlays } from '@/hooks/useOverlays';
import { findColourWord } from '@/lib/cables/colours';
import { ColourGrid } from './ColourGrid';
import type { ColourChoiceProps } from './ColourGrid';

interface ColourPanelProps extends ColourChoiceProps {
  title: string;
  onClose(): void;
}

/** A choice of colours that also accepts the user's own text. */
export function ColourPanel({ title, onClose, ...choice }: ColourPanelProps): ReactElement {
  const { showDialog } = useOverlays();
  const initialText = findColourWord(choice.value) ? '' : (choice.value ?? '');
  const [text, setText] = useState(initialText);
  const ownText = text.trim();

  function submitOwnText(): void {
    if (ownText) choice.onChange(findColourWord(ownText) ?? ownText);
  }

  function requestClose(close: () => void): void {
    if (!ownText || ownText === initialText) return close();
    showDialog({
      title: 'Discard what you typed?',
      message: `“${ownText}” has not been used yet.`,
      actions: [{ label: 'Discard', isDestructive: true, onPress: close }],
      cancelLabel: 'Keep editing',
    });
  }

  useDismissGuard(requestClose);

  return (
    <Panel
      title={title}
      onClose={() => requestClose(onClose)}
      footer={ownText ? <Button label={`Use “${ownText}”`} onPress={submitOwnText} /> : null}
    >
      <ScrollBody>
        <ColourGrid {...choice} />
        <TextField
          label="Or in your own words"
          placeholder="Red and white, numbered ring…"
          value={text}
          onChangeText={setText}
          enterKeyHint="done"
          onSubmitEditing={submitOwnText}
        />
      </ScrollBody>
    </Panel>
  );
}
