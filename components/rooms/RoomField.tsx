import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFieldState } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import type { FieldMessageProps } from '@/components/ui/FieldMessage';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { PickerField } from '@/components/ui/PickerField';
import { useProjectRows } from '@/hooks/useProject';
import { findRoomName } from '@/lib/rooms/rooms';
import { RoomPicker } from './RoomPicker';

interface RoomFieldProps extends FieldMessageProps {
  label: string;
  value: string | null;
  onChange(roomId: string | null): void;
}

export function RoomField({ value, onChange, ...fieldProps }: RoomFieldProps): ReactElement {
  const rooms = useProjectRows('rooms');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={findRoomName(rooms, value)}
        placeholder="None"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Overlay title={fieldProps.label} onClosed={() => setIsOpen(false)}>
          {(close) => (
            <RoomPicker
              title={fieldProps.label}
              roomId={value}
              onPick={(roomId) => close(() => onChange(roomId))}
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </>
  );
}

export function FormRoomField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & Pick<RoomFieldProps, 'label' | 'hint'>): ReactElement {
  return <RoomField {...props} {...useFieldState({ control, name })} />;
}
