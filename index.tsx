import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { App } from './App';
import type { AppServices } from './App';
import { openDatabase } from './device/database';
import { documentPicker } from './device/documentPicker';
import { fileExporter } from './device/fileExporter';
import { fileStore } from './device/fileStore';
import { imageService } from './device/imageService';
import { PhotoViewer } from './device/PhotoViewer';
import { printer } from './device/printer';

const services: AppServices = {
  openDatabase,
  createId: randomUUID,
  openSystemSettings: openSettings,
  files: fileStore,
  images: imageService,
  printer,
  exporter: fileExporter,
  documents: documentPicker,
  PhotoViewer,
};

void preventAutoHideAsync();

registerRootComponent(function PhoneApp(): ReactElement {
  return <App services={services} />;
});
