export { AddDevicesScreen as default } from '@/components/fat/AddDevicesScreen';
