import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import type { AppServices } from '@/App';
import { App } from '@/App';
import { openBrowserDatabase } from './standIns/database';
import { documentPicker } from './standIns/documentPicker';
import { fileExporter } from './standIns/fileExporter';
import { fileStore } from './standIns/fileStore';
import { imageService } from './standIns/imageService';
import { PhotoViewer } from './standIns/PhotoViewer';
import { printer } from './standIns/printer';
// Imported for its effect: the options must be read before the router rewrites the URL.
import './options';
import './coveredScreens.css';

const services: AppServices = {
  openDatabase: openBrowserDatabase,
  createId: randomUUID,
  openSystemSettings: async () => window.alert('On a phone, this opens Crimpsheet in Settings.'),
  files: fileStore,
  images: imageService,
  printer,
  exporter: fileExporter,
  documents: documentPicker,
  PhotoViewer,
};

registerRootComponent(function BrowserApp(): ReactElement {
  return <App services={services} />;
});
