import type { Row } from '@/lib/db/tables';

export type Signal = Row<'routes'>['signal'];

export const SIGNAL_LABELS: Record<Signal, string> = {
  analog: 'Analogue',
  digital: 'Digital',
  AES: 'AES',
  Dante: 'Dante',
  speaker: 'Speaker',
  HDMI: 'HDMI',
  HDBaseT: 'HDBaseT',
  SDI: 'SDI',
  network: 'Network',
  fibre: 'Fibre',
  USB: 'USB',
  RF: 'RF',
  DMX: 'DMX',
  control: 'Control',
  other: 'Other',
};
