// The drawings of the survey's empty states.
import type { ReactElement } from 'react';
import { Illustration } from '@/components/ui/Illustration';

const FLOOR_PLAN = {
  shapes: 'M36 30H164V112H36Z',
  lines: 'M112 30V62M112 86V112M112 86H90A22 22 0 0 1 112 64M112 52H128M146 52H164',
};

export function FloorPlanDrawing(): ReactElement {
  return <Illustration {...FLOOR_PLAN} accentLines="M66 48V68M56 58H76" />;
}

export function RouteDrawing(): ReactElement {
  return (
    <Illustration
      {...FLOOR_PLAN}
      accentLines="M48 90H60V102H48ZM54 90V42H138V86M132 92A6 6 0 1 0 144 92A6 6 0 1 0 132 92"
    />
  );
}

export function ChecklistDrawing(): ReactElement {
  return (
    <Illustration
      shapes="M66 22H134A6 6 0 0 1 140 28V118A6 6 0 0 1 134 124H66A6 6 0 0 1 60 118V28A6 6 0 0 1 66 22Z"
      lines="M84 22V15H116V22M84 22V30H116V22M96 52H128M96 76H128M96 100H118"
      accentLines="M72 52L77 57L86 46M72 76L77 81L86 70M72 100L77 105L86 94"
    />
  );
}
