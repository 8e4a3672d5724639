export { EndPickerScreen as default } from '@/components/endPicker/EndPickerScreen';
