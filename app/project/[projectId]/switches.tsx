export { SwitchesScreen as default } from '@/components/switches/SwitchesScreen';
