export { CatalogScreen as default } from '@/components/catalogScreens/CatalogScreen';
