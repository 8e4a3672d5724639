export { RackSettingsEditor as default } from '@/components/rack/RackSettingsEditor';
