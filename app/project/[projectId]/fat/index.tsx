export { FatScreen as default } from '@/components/fat/FatScreen';
