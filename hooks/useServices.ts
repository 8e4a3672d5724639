import { createContext } from 'react';
import type { ComponentType, ReactNode } from 'react';
import type { PhotoViewerProps } from '@/lib/photos/imageService';
import type { Services } from '@/lib/services';
import { useRequiredContext } from './useRequiredContext';

export interface AppServices extends Services {
  PhotoViewer: ComponentType<PhotoViewerProps<ReactNode>>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
