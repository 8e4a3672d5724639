import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Contact from 'lucide-react-native/icons/contact';
import Info from 'lucide-react-native/icons/info';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSettings } from '@/hooks/useSettings';
import { describeLastBackup } from '@/lib/settings/settings';

export function SettingsLinks(): ReactElement {
  const settings = useSettings();
  return (
    <>
      <SectionHeading title="Reports" />
      <LinkCard
        icon={Contact}
        title="Contact presets"
        description="The To and From cards"
        onPress={() => router.navigate('/settings/contacts')}
      />
      <LinkCard
        icon={Stamp}
        title="Branding"
        description="Your logo and header text"
        onPress={() => router.navigate('/settings/branding')}
      />
      <SectionHeading title="On this phone" />
      <LinkCard
        icon={BookOpen}
        title="Catalogue"
        description="Cables and connectors"
        onPress={() => router.navigate('/settings/catalog')}
      />
      <LinkCard
        icon={Archive}
        title="Backup and restore"
        description={describeLastBackup(settings)}
        onPress={() => router.navigate('/settings/backup')}
      />
      <LinkCard icon={Info} title="About" onPress={() => router.navigate('/settings/about')} />
    </>
  );
}
