export { StandardsScreen as default } from '@/components/standards/StandardsScreen';
