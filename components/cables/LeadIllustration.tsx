import type { ReactElement } from 'react';
import { Illustration } from '@/components/ui/Illustration';

/** A looped lead with an XLR at each end. */
export function LeadIllustration(): ReactElement {
  return (
    <Illustration
      shapes="M20 22h36l14 6v10l-14 6H20a2 2 0 0 1-2-2V24a2 2 0 0 1 2-2zM170 96h-30l-14 6v10l14 6h30zM170 99h10a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2h-10zM155 96l2-5h8l2 5z"
      lines="M36 22v22M50 22v22M56 22v22M63 25v16M23 28h8M23 33h8M23 38h8M140 96v22M146 96v22M133 99v16"
      accentLines="M72 33h58a18.5 18.5 0 0 1 0 37H68a18.5 18.5 0 0 0 0 37h56"
    />
  );
}
