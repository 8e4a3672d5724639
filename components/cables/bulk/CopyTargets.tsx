import { xor } from 'es-toolkit';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconDrawing } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/overlays/Panel';
import { ListBody } from '@/components/ui/screen/ListBody';
import { SelectField } from '@/components/ui/SelectField';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CopyRooms } from '@/hooks/cables/useCopyRooms';
import { findCopyError } from '@/lib/cableList/copyToRooms';
import { describeCables } from '@/lib/cableList/wording';
import { listIds } from '@/lib/db/rows';
import { formatCount } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';

interface CopyTargetsProps extends CopyRooms {
  onAddRooms(): void;
  onNext(): void;
  onClose(): void;
}

const NO_SOURCE_OPTION = {
  value: null,
  label: 'None',
  description: 'The copies keep their From and To. A blank To becomes the new room.',
};

export function CopyTargets({
  request,
  namedRooms,
  otherRooms,
  targetIds,
  setSourceId,
  setTargetIds,
  onAddRooms,
  onNext,
  onClose,
}: CopyTargetsProps): ReactElement {
  const { cables, sourceRoom, targetRooms } = request;
  const error = findCopyError(request);
  const hasRooms = otherRooms.length > 0;
  const isAllSelected = targetRooms.length === otherRooms.length;
  const addAction = { label: 'Add rooms', icon: Plus, onPress: onAddRooms };

  const header = (
    <>
      {namedRooms.length > 0 ? (
        <SelectField<string | null>
          label="Room to replace"
          hint={sourceRoom && `Each copy gets its own room in place of ${sourceRoom.name}.`}
          options={[
            ...namedRooms.map((room) => ({ value: room.id, label: room.name })),
            NO_SOURCE_OPTION,
          ]}
          value={sourceRoom?.id ?? null}
          onChange={setSourceId}
        />
      ) : null}
      {hasRooms ? (
        <HStack>
          <Text role="heading" variant="heading" grow>
            {targetRooms.length > 0
              ? `To ${formatCount(targetRooms.length, 'room')}`
              : 'To which rooms?'}
          </Text>
          <Button
            variant="text"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setTargetIds(isAllSelected ? [] : listIds(otherRooms))}
          />
        </HStack>
      ) : null}
    </>
  );
  const footer = error ? (
    <Notice tone="danger" message={error} />
  ) : (
    <Button label="Show new labels" disabled={targetRooms.length === 0} onPress={onNext} />
  );

  return (
    <Panel title={`Copy ${describeCables(cables)}`} onClose={onClose} footer={footer}>
      <ListBody
        listHeader={header}
        items={otherRooms}
        rowGap={SPACING.xs}
        renderItem={(room) => (
          <OptionRow
            label={room.name}
            leading={<Icon icon={DoorOpen} color="quiet" />}
            isMultiSelect
            isSelected={targetIds.includes(room.id)}
            onPress={() => setTargetIds(xor(targetIds, [room.id]))}
          />
        )}
        listFooter={hasRooms ? <Button {...addAction} variant="text" /> : null}
        emptyState={{
          drawing: <IconDrawing icon={DoorOpen} />,
          title: 'No other rooms yet',
          message: 'Add the rooms that get the same cables, several at once if you like.',
          action: addAction,
        }}
      />
    </Panel>
  );
}
