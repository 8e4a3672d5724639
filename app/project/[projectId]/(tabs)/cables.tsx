export { CablesScreen as default } from '@/components/cables/CablesScreen';
