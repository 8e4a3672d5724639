export { EndpointsScreen as default } from '@/components/endpoints/EndpointsScreen';
