import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ConnectorBrowser } from '@/components/catalog/ConnectorBrowser';
import type { ConnectorChoice } from '@/components/catalog/ConnectorBrowser';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { useCatalog } from '@/hooks/useCatalog';
import type { Gender } from '@/lib/catalog/catalog';

interface ConnectorPanelProps {
  onPick(connectorId: string, gender: Gender): void;
  onClose(): void;
}

/** Picks one connector and its gender, with the same drill-down as a cable end. */
export function ConnectorPanel({ onPick, onClose }: ConnectorPanelProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [choice, setChoice] = useState<ConnectorChoice>({ connectorId: null, gender: 'none' });
  const connector = useCatalog().connectors.findById(choice.connectorId);
  const doneButton = connector?.genders.includes(choice.gender) ? (
    <Button label="Done" onPress={() => onPick(connector.id, choice.gender)} />
  ) : null;
  return (
    <Panel title="Connector" onClose={onClose} footer={doneButton}>
      <ScrollBody scrollRef={scrollRef}>
        <ConnectorBrowser
          value={choice}
          onChange={setChoice}
          onStepChange={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        />
      </ScrollBody>
    </Panel>
  );
}
