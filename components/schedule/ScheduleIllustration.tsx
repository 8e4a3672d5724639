import type { ReactElement } from 'react';
import { Illustration } from '@/components/ui/Illustration';

/** A spreadsheet, one of whose rows runs out of it as a lead with an XLR. */
export function ScheduleIllustration(): ReactElement {
  return (
    <Illustration
      shapes="M28 16h88a4 4 0 0 1 4 4v68a4 4 0 0 1-4 4H28a4 4 0 0 1-4-4V20a4 4 0 0 1 4-4zM78 104h36l14 6v10l-14 6H78a2 2 0 0 1-2-2v-18a2 2 0 0 1 2-2z"
      lines="M24 35h96M24 54h96M24 73h96M54 16v76M88 16v38M88 73v19M32 26h14M62 26h18M96 26h16M32 45h9M62 45h12M96 45h8M32 64h9M32 83h9M62 83h15M96 83h11M94 104v22M108 104v22M114 104v22M121 107v16M81 110h8M81 115h8M81 120h8"
      accentLines="M63 64h84a25.5 25.5 0 0 1 0 51h-17"
    />
  );
}
