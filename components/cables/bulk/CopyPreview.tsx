import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/overlays/Panel';
import { ListBody } from '@/components/ui/screen/ListBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCables } from '@/hooks/cables/useCables';
import { useCableWrites } from '@/hooks/cables/useCableWrites';
import { useSubmitOnce } from '@/hooks/forms/useSubmitOnce';
import { useLengthUnit, useProjectRows } from '@/hooks/useProject';
import { planRoomCopies } from '@/lib/cableList/copyToRooms';
import type { CableCopy, CopyRequest } from '@/lib/cableList/copyToRooms';
import { describeCables, describeCableSum } from '@/lib/cableList/wording';
import { formatLabel } from '@/lib/cables/labels';
import { describeCut, describeFromTo } from '@/lib/cables/wording';
import { joinDetails } from '@/lib/text/phrases';
import { sumCables } from '@/lib/totals/lengthTotals';
import { SPACING } from '@/theme/metrics';

function CopyRow({ source, design }: CableCopy): ReactElement {
  const unit = useLengthUnit();
  const rooms = useProjectRows('rooms');
  return (
    <Card gap="none" style={styles.row}>
      <HStack wrap>
        <Text variant="mono" color="quiet">
          {formatLabel(source)}
        </Text>
        <Icon icon={ArrowRight} size={16} color="accent" />
        <Text variant="mono">{formatLabel(design)}</Text>
      </HStack>
      <Text variant="caption" color="quiet">
        {joinDetails(describeCut(design, unit), describeFromTo(design, rooms))}
      </Text>
    </Card>
  );
}

interface CopyPreviewProps {
  request: CopyRequest;
  onBack(): void;
  onCopied(): void;
  onClose(): void;
}

export function CopyPreview({
  request,
  onBack,
  onCopied,
  onClose,
}: CopyPreviewProps): ReactElement {
  const unit = useLengthUnit();
  const projectCables = useCables();
  const { addCables } = useCableWrites();
  // Planned once, so that the labels that are saved are the ones that were shown.
  const [roomCopies] = useState(() => planRoomCopies(request, projectCables));
  const designs = roomCopies.flatMap(({ copies }) => copies.map((copy) => copy.design));
  const saveCopies = useSubmitOnce(() => addCables(designs), onCopied);
  const roomTotal = describeCableSum(sumCables(request.cables), unit);

  return (
    <Panel
      title="New labels"
      onClose={onClose}
      footer={
        <Columns>
          <Button label="Back" variant="secondary" onPress={onBack} />
          <Button label={`Add ${describeCables(designs)}`} onPress={saveCopies} />
        </Columns>
      }
    >
      <ListBody
        items={roomCopies.flatMap(({ room, copies }) => [
          room,
          ...copies.map((copy) => ({ id: `${room.id}/${copy.source.id}`, copy })),
        ])}
        rowGap={6}
        renderItem={(item) =>
          'copy' in item ? (
            <CopyRow {...item.copy} />
          ) : (
            <SectionHeading title={item.name} value={roomTotal} />
          )
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
