export { ActionsScreen as default } from '@/components/survey/actions/ActionsScreen';
