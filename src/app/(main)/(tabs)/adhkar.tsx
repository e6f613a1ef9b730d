export { AdhkarOverview as default } from '@/components/adhkar/AdhkarOverview';
