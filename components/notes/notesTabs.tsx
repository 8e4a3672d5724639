import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Illustration } from '@/components/ui/Illustration';
import { toOptions } from '@/components/ui/option';
import { NOTE_KIND_LABELS } from '@/lib/notes/notes';
import type { NoteKind } from '@/lib/notes/notes';

export type NotesTab = NoteKind | 'returns';

export const TAB_OPTIONS = toOptions<NotesTab>({ ...NOTE_KIND_LABELS, returns: 'Returns' });

export const TAB_EMPTY_STATES: Record<NotesTab, EmptyStateProps> = {
  design: {
    title: 'No design notes yet',
    message: 'Keep the reasons behind the design with the job, for whoever opens it next.',
    drawing: (
      <Illustration
        shapes="M42 26h96a5 5 0 0 1 5 5v78a5 5 0 0 1-5 5H42a5 5 0 0 1-5-5V31a5 5 0 0 1 5-5zM156 34h13v64l-6.5 15-6.5-15z"
        lines="M82 102H49V38h82v64h-31M82 102V86a17 17 0 0 1 18 16M60 46h10v8H60zM110 46h10v8h-10zM156 44h13M156 98h13"
        accentLines="M59 62q6 5 12 0M56 70q9 7 18 0M109 62q6 5 12 0M106 70q9 7 18 0"
      />
    ),
  },
  install: {
    title: 'No install notes yet',
    message: 'Record what changed on site, and where things are hidden.',
    drawing: (
      <Illustration
        shapes="M126 18h26a5 5 0 0 1 5 5v40a5 5 0 0 1-5 5h-26a5 5 0 0 1-5-5V23a5 5 0 0 1 5-5zM60 34h30v9H60z"
        lines="M64 43l-16 80M86 43l16 80M60 63h30M56 83h38M52 103h46M130 51a9 9 0 1 0 18 0a9 9 0 1 0-18 0M135 31a4 4 0 1 0 8 0a4 4 0 1 0-8 0M36 123h78"
        accentLines="M139 70v22c0 22 26 20 26 8s-26-10-34 8c-4 10 2 15 14 15h26"
      />
    ),
  },
  returns: {
    title: 'No returns yet',
    message: 'Follow faulty and spare items back to the supplier, until they are credited.',
    drawing: (
      <Illustration
        shapes="M100 46l42 16v46l-42 18-42-18V62z"
        lines="M58 62l42 17 42-17M100 79v47M79 54l42 16v16M68 96l16 7"
        accentLines="M158 56c4-24-14-34-40-34H78M88 12L77 22l11 10"
      />
    ),
  },
};
