export { AddRoomsScreen as default } from '@/components/survey/rooms/AddRoomsScreen';
