import type { ReactElement } from 'react';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { getSpecCrossSection } from '@/lib/art/crossSections';
import type { CableSpec } from '@/lib/catalog/catalog';
import { CrossSectionArt } from './CrossSectionArt';

/** These types have no cores to draw, so the face of their usual connector stands for them. */
const FACE_ART_KEYS_BY_CABLE_TYPE: Record<string, string> = {
  fibre: 'opticalcon-duo',
  display: 'hdmi',
  usb: 'usb-a',
};

export function CableSpecArt({ spec }: { spec: CableSpec }): ReactElement {
  const artKey = FACE_ART_KEYS_BY_CABLE_TYPE[spec.cableTypeId];
  if (artKey) return <ConnectorArt artKey={artKey} view="face" />;
  return <CrossSectionArt {...getSpecCrossSection(spec)} />;
}
