export { RoutingScreen as default } from '@/components/routing/RoutingScreen';
