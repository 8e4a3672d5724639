import { useState } from 'react';
import type { ReactElement } from 'react';
import type { ScheduleSource } from '@/hooks/schedule/useScheduleSource';
import { ImportSteps } from './ImportSteps';
import { SourceScreen } from './SourceScreen';

export function ImportScreen(): ReactElement {
  const [source, setSource] = useState<ScheduleSource | null>(null);
  return source ? <ImportSteps source={source} /> : <SourceScreen onRead={setSource} />;
}
