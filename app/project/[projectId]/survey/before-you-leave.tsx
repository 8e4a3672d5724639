export { BeforeYouLeaveScreen as default } from '@/components/survey/BeforeYouLeaveScreen';
