import type { CableEnd } from '@/lib/cables/cable';
import type { Catalog, Gender } from '@/lib/catalog/catalog';
import type { ArtDefinition } from './definition';
import { getDrawing } from './drawing';
import type { ArtView, Drawing } from './drawing';
import { ART_DEFINITIONS } from './families';
import { drawJacketEnd } from './parts/cable';
import { drawFanOut } from './parts/fanOut';
import { drawFerrulesFace, drawFerruleMark, drawFerrulesSide } from './parts/ferrules';
import { drawText } from './parts/lettering';
import { drawDashed, traceRing } from './shapes';
import type { Figure } from './shapes';

/** The fields of an end that decide its line-art. */
export type DrawableEnd = Pick<
  CableEnd,
  'kind' | 'connectorId' | 'gender' | 'connectorCount' | 'ferruleAwg' | 'ferruleConductors'
>;

function getUnsetDrawing(view: ArtView): Drawing {
  return getDrawing('unset', view, () =>
    view === 'face'
      ? [drawDashed(traceRing(15.4)), drawText('?', 20, 20, 11)]
      : [
          drawDashed('M72 16 52 8H8a4 4 0 0 0-4 4v16a4 4 0 0 0 4 4h44l20-8'),
          drawText('?', 30, 20, 11),
          drawJacketEnd(),
        ],
  );
}

function isDrawnFemale({ isFemaleByDefault = false }: ArtDefinition, gender: Gender): boolean {
  return gender === 'none' ? isFemaleByDefault : gender === 'f';
}

export function getConnectorDrawing(
  artKey: string,
  gender: Gender,
  view: ArtView = 'side',
): Drawing {
  const definition = ART_DEFINITIONS.get(artKey);
  // A restored backup can hold an own connector with any artKey.
  if (!definition) return getUnsetDrawing(view);
  const drawView = view === 'side' ? definition.drawSide : definition.drawFace;
  return getDrawing(`${artKey}-${gender}`, view, () => drawView(isDrawnFemale(definition, gender)));
}

function getFerruleDrawing(conductorCount: number, view: ArtView): Drawing {
  return getDrawing(`ferrules-${conductorCount}`, view, () =>
    view === 'side' ? drawFerrulesSide(conductorCount) : drawFerrulesFace(conductorCount),
  );
}

function drawFerruledSide(definition: ArtDefinition, gender: Gender): Figure {
  const isFemale = isDrawnFemale(definition, gender);
  return (
    definition.drawFerruledSide?.(isFemale) ?? [definition.drawSide(isFemale), drawFerruleMark()]
  );
}

/** Returns the drawing of any end: unset, ferrules, or one or more connectors with or without ferrules. */
export function getEndDrawing(end: DrawableEnd, catalog: Catalog, view: ArtView = 'side'): Drawing {
  if (end.kind === 'ferrule') return getFerruleDrawing(end.ferruleConductors ?? 1, view);

  const artKey = catalog.connectors.findById(end.connectorId)?.artKey ?? '';
  const definition = ART_DEFINITIONS.get(artKey);
  if (!definition || view === 'face') return getConnectorDrawing(artKey, end.gender, view);

  const hasFerrules = end.ferruleAwg !== null || end.ferruleConductors !== null;
  const connectorDrawing = hasFerrules
    ? getDrawing(`ferruled-${artKey}-${end.gender}`, view, () =>
        drawFerruledSide(definition, end.gender),
      )
    : getConnectorDrawing(artKey, end.gender);
  return end.connectorCount > 1
    ? getDrawing(`fan-${end.connectorCount}-${connectorDrawing.key}`, view, () =>
        drawFanOut(connectorDrawing.figure, end.connectorCount),
      )
    : connectorDrawing;
}
