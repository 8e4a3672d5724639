export { RoomsScreen as default } from '@/components/survey/rooms/RoomsScreen';
