export { AmpsScreen as default } from '@/components/amps/AmpsScreen';
