export { ImportScreen as default } from '@/components/schedule/ImportScreen';
