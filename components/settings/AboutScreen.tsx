import BookOpen from 'lucide-react-native/icons/book-open';
import Cable from 'lucide-react-native/icons/cable';
import Type from 'lucide-react-native/icons/type';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import appConfig from '@/app.json';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { EmptyState, IconDrawing } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  {
    icon: WifiOff,
    title: 'The app sends nothing',
    body: 'There is no account and no server. Your projects are stored on this phone, so save a backup somewhere else now and then. An iPhone’s own iCloud backup includes them if you have it on.',
  },
  {
    icon: BookOpen,
    title: 'Check the datasheet',
    body: 'Catalogue figures, pinouts, build checks and survey limits are a guide. They certify nothing. Confirm them with the maker’s datasheet and your local rules.',
  },
  {
    icon: Type,
    title: 'Credits',
    body: 'Set in Inter and JetBrains Mono, under the SIL Open Font License. Icons are from Lucide, under the ISC License.',
  },
];

export function AboutScreen(): ReactElement {
  const { name, version } = appConfig.expo;
  return (
    <ScrollScreen title="About">
      <EmptyState
        drawing={<IconDrawing icon={Cable} />}
        title={name}
        message={`Version ${version}`}
      />
      {TOPICS.map(({ icon, title, body }) => (
        <Card key={title}>
          <CardHeading icon={icon} title={title} />
          <Text color="quiet">{body}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}
