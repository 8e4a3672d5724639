export { RackScreen as default } from '@/components/rack/RackScreen';
