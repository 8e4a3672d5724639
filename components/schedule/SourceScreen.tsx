import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { useScheduleSource } from '@/hooks/schedule/useScheduleSource';
import type { ScheduleSource } from '@/hooks/schedule/useScheduleSource';
import { useProject } from '@/hooks/useProject';
import { ExampleTable } from './ExampleTable';
import { PastePanel } from './PastePanel';
import { ScheduleIllustration } from './ScheduleIllustration';

export function SourceScreen({ onRead }: { onRead(source: ScheduleSource): void }): ReactElement {
  const project = useProject();
  const { isReading, errorMessage, readFile } = useScheduleSource(onRead);
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');

  const footer = (
    <>
      {errorMessage ? (
        <View role="alert">
          <Notice tone="danger" message={errorMessage} />
        </View>
      ) : null}
      <Columns minColumnWidth={160}>
        <Button
          label="Paste rows"
          variant="secondary"
          icon={ClipboardPaste}
          onPress={() => setIsPasting(true)}
        />
        <Button
          label={isReading ? 'Reading…' : 'Choose a file'}
          icon={FileSpreadsheet}
          disabled={isReading}
          onPress={readFile}
        />
      </Columns>
    </>
  );
  return (
    <ScrollScreen title="Import cables" subtitle={project.name} footer={footer}>
      <EmptyState
        drawing={<ScheduleIllustration />}
        title="Bring in a cable schedule"
        message="Choose a CSV or TSV file, or paste rows from a spreadsheet. You see every cable before any is added."
      />
      <ExampleTable />
      {isPasting ? (
        <Overlay title="Paste rows" onClosed={() => setIsPasting(false)}>
          {(close) => (
            <PastePanel
              text={pastedText}
              onChangeText={setPastedText}
              onRead={(source) => close(() => onRead(source))}
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </ScrollScreen>
  );
}
