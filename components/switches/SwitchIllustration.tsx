import type { ReactElement } from 'react';
import { Illustration } from '@/components/ui/Illustration';

const JACKS = [48, 74, 100, 126, 152].map((x) => `M${x} 70V56h5v-4h10v4h5v14z`).join('');

export function SwitchIllustration(): ReactElement {
  return (
    <Illustration
      shapes="M19 38h162a5 5 0 0 1 5 5v36a5 5 0 0 1-5 5H19a5 5 0 0 1-5-5V43a5 5 0 0 1 5-5z"
      lines={`${JACKS}M26 54h10M26 61h10M26 68h10`}
      accentLines="M58 64v28c0 16-8 22-26 22M110 64v66M136 64v26c0 16 10 22 32 22"
    />
  );
}
