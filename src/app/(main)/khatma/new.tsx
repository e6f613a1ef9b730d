export { NewPlanScreen as default } from '@/components/khatma/NewPlanScreen';
