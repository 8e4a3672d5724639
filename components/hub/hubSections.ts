import Image from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Network from 'lucide-react-native/icons/network';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plug from 'lucide-react-native/icons/plug';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Server from 'lucide-react-native/icons/server';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { countResults, describeFailures, formatProgress } from '@/lib/fat/results';
import { countStandards } from '@/lib/standards/standards';
import type { HubSection } from './SectionTile';

export const HUB_SECTIONS: readonly HubSection[] = [
  { title: 'Rack', icon: Server, path: 'rack', getCount: (data) => data.gear.length },
  { title: 'Routing', icon: Route, path: 'routing', getCount: (data) => data.routes.length },
  { title: 'Amps', icon: Volume2, path: 'amps', getCount: (data) => data.amps.length },
  { title: 'Endpoints', icon: Plug, path: 'endpoints', getCount: (data) => data.endpoints.length },
  { title: 'Switches', icon: Network, path: 'switches', getCount: (data) => data.switches.length },
  {
    title: 'FAT',
    icon: ListChecks,
    path: 'fat',
    getCount: (data) => formatProgress(countResults(data.fatItems)),
    getAlert: (data) => describeFailures(countResults(data.fatItems)),
  },
  {
    title: 'Notes',
    icon: NotebookPen,
    path: 'notes',
    getCount: (data) => data.notes.length + data.returnItems.length,
  },
  {
    title: 'Standards',
    icon: Ruler,
    path: 'standards',
    getCount: countStandards,
  },
  { title: 'Photos', icon: Image, path: 'photos', getCount: (data) => data.photos.length },
];
