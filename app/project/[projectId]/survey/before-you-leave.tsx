export { BeforeYouLeaveScreen as default } from '@/components/survey/gaps/BeforeYouLeaveScreen';
