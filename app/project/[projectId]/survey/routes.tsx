export { MeasuredRoutesScreen as default } from '@/components/survey/routes/MeasuredRoutesScreen';
