import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { useScheduleSource } from '@/hooks/schedule/useScheduleSource';
import type { ScheduleSource } from '@/hooks/schedule/useScheduleSource';

interface PastePanelProps {
  /** Held by the parent, so that closing the panel loses nothing. */
  text: string;
  onChangeText(text: string): void;
  onRead(source: ScheduleSource): void;
  onClose(): void;
}

export function PastePanel({ text, onChangeText, onRead, onClose }: PastePanelProps): ReactElement {
  const { isReading, errorMessage, readPastedText } = useScheduleSource(onRead);
  return (
    <Panel
      title="Paste rows"
      onClose={onClose}
      footer={
        <Button label="Read rows" disabled={isReading} onPress={() => readPastedText(text)} />
      }
    >
      <ScrollBody>
        <TextField
          label="Rows"
          multiline
          numberOfLines={8}
          keyboard="name"
          placeholder="Touch and hold here, then choose Paste"
          hint="Copy the heading row too, and the columns are matched for you."
          value={text}
          onChangeText={onChangeText}
          error={errorMessage}
        />
      </ScrollBody>
    </Panel>
  );
}
